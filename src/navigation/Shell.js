import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { paletteStyles, usePalette, useScheme } from '../context/appearance.js';
import { useLayout } from '../context/layout.js';
import Notice from './Notice.js';
import Overlay from './Overlay.js';
import ReaderPane from './ReaderPane.js';
import { rootNavigation } from './rootNavigation.js';
import ScreenStack from './ScreenStack.js';
import Sidebar from './Sidebar.js';
import { useRouteWhile } from './useRouteWhile.js';

/** Arranges the screens for the window's size, with sheets and notices above them. */
export default function Shell() {
  const styles = useStyles();
  const isDark = useScheme() === 'dark';
  const theme = useNavigationTheme(isDark);
  const { left, right } = useSafeAreaInsets();
  const overlay = useSelector(({ shell }) => shell.overlay);
  const screens = useSelector(({ shell }) => shell.screens);
  const isOnboarded = useSelector(({ prefs }) => prefs.isOnboarded);
  const layout = useLayout();
  const hasReaderPane = isOnboarded && layout === 'twoPages';
  const [route, setRoute] = useState(null);
  const noteRoute = () => setRoute(rootNavigation.getCurrentRoute());
  const isReady = route !== null;
  // Folding puts the reader on the stack, so it renews the requests of the screens above it.
  const requestFor = (name) => isReady && screens[name] > 0 && `${screens[name]} ${hasReaderPane}`;

  useRouteWhile('Reader', !hasReaderPane && requestFor('Reader'));
  useRouteWhile('Import', requestFor('Import'));
  useRouteWhile('Suggestions', requestFor('Suggestions'));
  useRouteWhile('Paywall', requestFor('Paywall'));

  return (
    <NavigationContainer
      ref={rootNavigation}
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={noteRoute}
      onStateChange={noteRoute}
    >
      <View style={styles.pane}>
        <StatusBar style={isDark ? 'light' : 'dark'} />
        <View
          role="main"
          // Otherwise hiding it would make the phone rebuild the screens inside.
          collapsable={false}
          aria-hidden={overlay !== null}
          inert={overlay !== null}
          style={[styles.panes, { paddingLeft: left, paddingRight: right }]}
        >
          {isOnboarded && isReady && layout === 'tablet' && <Sidebar route={route} />}
          <View style={styles.pane}>
            <ScreenStack hasReaderPane={hasReaderPane} />
          </View>
          {hasReaderPane && <ReaderPane />}
        </View>
        {overlay && <Overlay {...overlay} />}
        <Notice />
      </View>
    </NavigationContainer>
  );
}

function useNavigationTheme(isDark) {
  const { ground, card } = usePalette();
  return useMemo(() => {
    const base = isDark ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: ground, card } };
  }, [isDark, ground, card]);
}

const useStyles = paletteStyles((palette) => ({
  panes: { flex: 1, flexDirection: 'row', backgroundColor: palette.card },
  pane: { flex: 1, overflow: 'hidden' },
}));
