import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import { paletteStyles, usePalette, useScheme } from '../context/appearance.js';
import { useLayout } from '../context/layout.js';
import { readerChanged } from '../store/reader.js';
import { screenChanged } from '../store/shell.js';
import Notice from './Notice.js';
import Overlay from './Overlay.js';
import ReaderPane from './ReaderPane.js';
import { containerRef, dispatchWaiting } from './rootNavigation.js';
import ScreenStack from './ScreenStack.js';
import Sidebar from './Sidebar.js';
import { findRoute } from './stackRouter.js';

/** Arranges the screens for the window's size, with sheets and notices above them. */
export default function Shell() {
  const styles = useStyles();
  const dispatch = useDispatch();
  const isDark = useScheme() === 'dark';
  const theme = useNavigationTheme(isDark);
  const { left, right } = useSafeAreaInsets();
  const overlay = useSelector(({ shell }) => shell.overlay);
  const isOnboarded = useSelector(({ prefs }) => prefs.isOnboarded);
  const layout = useLayout();
  const hasReaderPane = isOnboarded && layout === 'twoPages';
  const [{ state, route }, setPlace] = useState({});
  const isReading = Boolean(state && findRoute(state, 'Reader'));

  function noteRoute() {
    const current = containerRef.getCurrentRoute();
    if (route && current.key !== route.key) dispatch(screenChanged());
    const root = containerRef.getRootState();
    if (isReading && !findRoute(root, 'Reader')) dispatch(readerChanged({ id: null }));
    setPlace({ state: root, route: current });
  }

  return (
    <NavigationContainer
      ref={containerRef}
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={() => {
        noteRoute();
        dispatchWaiting();
      }}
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
          {isOnboarded && route && layout === 'tablet' && <Sidebar route={route} />}
          <View style={styles.pane}>
            <ScreenStack hasReaderPane={hasReaderPane} />
          </View>
          {hasReaderPane && <ReaderPane route={state?.pane} />}
        </View>
        {overlay && <Overlay {...overlay} />}
        <Notice isOverReader={isReading} />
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
