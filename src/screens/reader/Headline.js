import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../components/AppText.js';
import { space } from '../../config/tokens.js';
import { fontStyle } from '../../config/typefaces.js';
import { t } from '../../i18n/index.js';
import { leadPictureOf } from '../../rules/pictures.js';
import { selectNow } from '../../store/shell.js';
import { formatDate } from '../../text/calendar.js';
import { describeListening, siteAddressOf } from '../items/describeItem.js';
import SiteIcon from '../pictures/SiteIcon.js';
import MissingText from './MissingText.js';
import Picture from './Picture.js';

export default function Headline({ item, content, type }) {
  const listening = describeListening(item, useSelector(selectNow));
  const publishedAt = content.publishedAt ?? item.listedAt;
  const date = publishedAt
    ? formatDate(publishedAt)
    : item.savedAt && t('reader.savedOn', { date: formatDate(item.savedAt) });
  return (
    <View style={styles.headline}>
      <View style={styles.site}>
        <SiteIcon url={siteAddressOf(item)} name={item.siteName} size={20} />
        <AppText variant="label" tone="accent" numberOfLines={2} style={styles.siteName}>
          {item.siteName}
        </AppText>
      </View>
      <AppText
        role="heading"
        variant="display"
        style={[styles.title, fontStyle(type.typeface, { isBold: true })]}
      >
        {item.title}
      </AppText>
      <AppText variant="detail" tone="secondary" style={styles.facts}>
        {[item.author, date, listening?.label].filter(Boolean).join(' · ')}
      </AppText>
      <MissingText item={item} />
      {item.wordCount > 0 && <Picture item={item} image={{ src: leadPictureOf(content) }} />}
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { gap: space.small, paddingVertical: space.small },
  site: { flexDirection: 'row', alignItems: 'center', gap: space.small },
  siteName: { flex: 1 },
  title: { fontSize: 26, lineHeight: 33, fontWeight: 'normal' },
  facts: { marginBottom: space.small },
});
