import { View } from 'react-native';
import { paletteStyles } from '../context/appearance.js';
import Column from './Column.js';
import EmptyState from './EmptyState.js';

/** Fills the screen when the app itself can't be shown. */
export default function FatalError({ title, message, actions }) {
  const styles = useStyles();
  return (
    <View role="alert" style={styles.ground}>
      <Column style={styles.centre}>
        <EmptyState icon="leaf-outline" title={title} message={message} actions={actions} />
      </Column>
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  ground: { flex: 1, backgroundColor: palette.card },
  centre: { flexGrow: 1, justifyContent: 'center' },
}));
