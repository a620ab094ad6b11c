import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../../components/Button.js';
import SectionTitle from '../../components/SectionTitle.js';
import { space } from '../../config/tokens.js';
import { t } from '../../i18n/index.js';
import { passDay } from '../../store/commands/status.js';
import { selectToday } from '../../store/shell.js';
import { formatDay } from '../../text/calendar.js';

export default function DayHeading({ date }) {
  const dispatch = useDispatch();
  const title = formatDay(date, useSelector(selectToday));
  const action = t('latest.passDay');
  return (
    <View style={styles.heading}>
      <SectionTitle style={styles.title}>{title}</SectionTitle>
      <Button
        kind="plain"
        isSmall
        label={action}
        aria-label={t('item.actionOn', { action, title })}
        onPress={() => dispatch(passDay(date))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginRight: -space.small,
    marginBottom: -space.small,
  },
  title: { marginTop: 0 },
});
