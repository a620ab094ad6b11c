import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import IconButton from '../../components/IconButton.js';
import SectionTitle from '../../components/SectionTitle.js';
import { t } from '../../i18n/index.js';
import { playLatest } from '../../store/commands/listening.js';

/** `sites` with no group, and then each group as a row `{ id, name, siteIds }` followed by its sites. */
export function withGroups(sites) {
  const names = [...new Set(sites.map(({ groupName }) => groupName))]
    .filter(Boolean)
    .sort((a, b) => a.localeCompare(b));
  const sitesIn = (name) => sites.filter(({ groupName }) => groupName === name);
  const groups = names.flatMap((name) => [
    { id: `group ${name}`, name, siteIds: sitesIn(name).map(({ id }) => id) },
    ...sitesIn(name),
  ]);
  return [...sitesIn(null), ...groups];
}

export default function SiteGroup({ group: { name, siteIds }, style }) {
  const dispatch = useDispatch();
  return (
    <View style={[styles.heading, style]}>
      <SectionTitle style={styles.name}>{name}</SectionTitle>
      <IconButton
        icon="play-circle"
        label={t('item.actionOn', { action: t('player.play'), title: name })}
        onPress={() => dispatch(playLatest(siteIds))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1, marginTop: 0 },
});
