import { useDispatch, useSelector } from 'react-redux';
import Row from '../../components/Row.js';
import RowGroup from '../../components/RowGroup.js';
import Stepper from '../../components/Stepper.js';
import ToggleRow from '../../components/ToggleRow.js';
import { t } from '../../i18n/index.js';
import { changeReminder } from '../../store/commands/settings.js';
import { selectPrefs } from '../../store/prefs.js';
import { formatTime, twoDigits } from '../../text/calendar.js';

const DIALS = [
  { pref: 'reminderHour', step: 1, range: 24 },
  { pref: 'reminderMinute', step: 5, range: 60 },
];

export default function ReminderSettings() {
  const dispatch = useDispatch();
  const prefs = useSelector(selectPrefs);
  const { isReminderOn, reminderHour, reminderMinute } = prefs;
  const time = formatTime(new Date(2000, 0, 1, reminderHour, reminderMinute));

  function renderDial({ pref, step, range }) {
    const turn = (direction, by) => ({
      label: t(`settings.${pref}${direction}`),
      onPress: () => dispatch(changeReminder({ [pref]: (prefs[pref] + by + range) % range })),
    });
    const stepper = (
      <Stepper
        value={twoDigits(prefs[pref])}
        less={turn('Earlier', -step)}
        more={turn('Later', step)}
      />
    );
    return <Row key={pref} title={t(`settings.${pref}`)} control={stepper} />;
  }

  return (
    <RowGroup title={t('settings.reminder')}>
      <ToggleRow
        icon="alarm-outline"
        title={t('settings.dailyReminder')}
        detail={isReminderOn ? t('settings.reminderOn', { time }) : t('settings.reminderOff')}
        isOn={isReminderOn}
        onChange={(isOn) => dispatch(changeReminder({ isReminderOn: isOn }))}
      />
      {isReminderOn && DIALS.map(renderDial)}
    </RowGroup>
  );
}
