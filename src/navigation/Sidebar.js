import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../components/AppText.js';
import BrandMark from '../components/BrandMark.js';
import SectionTitle from '../components/SectionTitle.js';
import SidebarLink from '../components/SidebarLink.js';
import { READING_FONT, space } from '../config/tokens.js';
import { paletteStyles } from '../context/appearance.js';
import { t } from '../i18n/index.js';
import SiteIcon from '../screens/pictures/SiteIcon.js';
import SiteGroup, { withGroups } from '../screens/sites/SiteGroup.js';
import { useSitesQuery } from '../store/queries.js';
import { rootNavigation } from './rootNavigation.js';
import { TABS } from './tabList.js';

const showTab = (name) => rootNavigation.navigate('Tabs', name && { screen: name }, { pop: true });

// Choosing from the sidebar replaces the detail pane, and doesn't pile screens up in it.
function showDetail(name, params) {
  showTab();
  rootNavigation.navigate(name, params);
}

/** A tablet's tabs and followed sites. `route` is the screen in the detail pane. */
export default function Sidebar({ route }) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const { data: sites } = useSitesQuery();

  const renderRow = ({ item: row }) =>
    row.siteIds ? (
      <SiteGroup group={row} style={styles.group} />
    ) : (
      <SidebarLink
        icon={<SiteIcon url={row.homeUrl} name={row.title} size={20} />}
        title={row.title}
        isCurrent={route.name === 'Site' && route.params.id === row.id}
        onPress={() => showDetail('Site', { id: row.id })}
      />
    );

  return (
    <View
      role="navigation"
      aria-label={t('sites.sidebar')}
      style={[styles.sidebar, { paddingTop: top }]}
    >
      <View style={styles.brand}>
        <BrandMark size={32} />
        <AppText variant="header" style={styles.name}>
          {t('app.name')}
        </AppText>
      </View>
      <View role="tablist">
        {TABS.map(({ name, title, icon }) => {
          const isCurrent = route.name === name;
          return (
            <SidebarLink
              key={name}
              role="tab"
              icon={isCurrent ? icon : `${icon}-outline`}
              title={title}
              isCurrent={isCurrent}
              aria-selected={isCurrent}
              onPress={() => showTab(name)}
            />
          );
        })}
      </View>
      <SectionTitle style={styles.caption}>{t('sites.title')}</SectionTitle>
      <SidebarLink
        icon="logo-rss"
        title={t('sites.all')}
        isCurrent={route.name === 'Sites'}
        onPress={() => showDetail('Sites')}
      />
      <FlashList
        data={withGroups(sites ?? [])}
        getItemType={(row) => (row.siteIds ? 'group' : 'site')}
        keyExtractor={({ id }) => id}
        renderItem={renderRow}
        contentContainerStyle={{ paddingBottom: bottom + space.gutter }}
        ListFooterComponent={
          <SidebarLink
            icon="compass-outline"
            title={t('directory.browse')}
            isCurrent={route.name === 'Directory'}
            onPress={() => showDetail('Directory')}
          />
        }
      />
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  sidebar: { width: 280, borderRightWidth: 1, borderRightColor: palette.divider },
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.small,
    minHeight: 64,
    paddingHorizontal: space.gutter,
    marginBottom: space.small,
  },
  name: { fontFamily: READING_FONT, fontWeight: '400' },
  group: { marginLeft: space.gutter, marginRight: space.small },
  caption: { marginTop: space.large, marginBottom: space.small, marginHorizontal: 20 },
}));
