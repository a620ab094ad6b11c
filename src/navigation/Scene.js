import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

/** In a browser, keeps a screen that is behind another laid out, but out of sight and of focus. */
export default function Scene({ children }) {
  const isBehind = !useIsFocused();
  return (
    <View inert={isBehind} style={[StyleSheet.absoluteFill, isBehind && styles.behind]}>
      {children}
    </View>
  );
}

export const inScene = ({ children }) => <Scene>{children}</Scene>;

const styles = StyleSheet.create({ behind: { visibility: 'hidden' } });
