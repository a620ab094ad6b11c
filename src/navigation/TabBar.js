import { View } from 'react-native';
import AppText from '../components/AppText.js';
import Icon from '../components/Icon.js';
import Tappable from '../components/Tappable.js';
import { paletteStyles } from '../context/appearance.js';
import { useIsSideways, useLayout } from '../context/layout.js';
import BottomBar from './BottomBar.js';
import { TABS } from './tabList.js';

export default function TabBar({ state, navigation }) {
  const styles = useStyles();
  const isSideways = useIsSideways();

  // The event is what scrolls a list to its top when its tab is pressed again.
  function choose({ key, name }) {
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name);
  }

  // A tablet has its tabs in the sidebar.
  if (useLayout() === 'tablet') return <BottomBar />;
  return (
    <BottomBar>
      <View role="tablist" style={styles.bar}>
        {TABS.map(({ name, title, icon }, index) => {
          const isSelected = index === state.index;
          const tone = isSelected ? 'accent' : 'faint';
          return (
            <Tappable
              key={name}
              role="tab"
              aria-selected={isSelected}
              style={[styles.tab, isSideways ? styles.slimTab : styles.tallTab]}
              onPress={() => choose(state.routes[index])}
            >
              <Icon name={isSelected ? icon : `${icon}-outline`} size={24} tone={tone} />
              <AppText variant="tag" tone={tone} maxFontSizeMultiplier={1.4}>
                {title}
              </AppText>
            </Tappable>
          );
        })}
      </View>
    </BottomBar>
  );
}

const useStyles = paletteStyles((palette) => ({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: palette.divider },
  tab: { flex: 1, alignItems: 'center' },
  tallTab: { minHeight: 64, gap: 2 },
  slimTab: { flexDirection: 'row', gap: 8 },
}));
