import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../components/AppText.js';
import { space } from '../../config/tokens.js';
import { selectNow } from '../../store/shell.js';
import { formatDate } from '../../text/calendar.js';
import { describeListening } from '../items/describeItem.js';

export default function Headline({ item, content, children }) {
  const listening = describeListening(item, useSelector(selectNow));
  return (
    <View style={styles.headline}>
      <AppText variant="label" tone="accent" numberOfLines={2}>
        {item.siteName}
      </AppText>
      <AppText role="heading" variant="display">
        {item.title}
      </AppText>
      <AppText variant="detail" tone="secondary" style={styles.facts}>
        {[formatDate(content.publishedAt ?? item.listedAt ?? item.savedAt), listening?.label]
          .filter(Boolean)
          .join(' · ')}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { gap: 6, paddingVertical: space.small },
  facts: { marginBottom: space.small },
});
