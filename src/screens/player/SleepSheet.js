import { useDispatch, useSelector } from 'react-redux';
import ChoiceRow from '../../components/ChoiceRow.js';
import RowGroup from '../../components/RowGroup.js';
import Sheet from '../../components/Sheet.js';
import { END_OF_ITEM, END_OF_SECTION, SLEEP_MINUTES } from '../../config/limits.js';
import { t } from '../../i18n/index.js';
import { setSleep } from '../../store/commands/listening.js';
import { formatTime } from '../../text/calendar.js';

const CHOICES = [
  [null, t('sleep.off')],
  ...SLEEP_MINUTES.map((minutes) => [minutes, t('sleep.minutes', { minutes })]),
  [END_OF_SECTION, t('sleep.endOfSection')],
  [END_OF_ITEM, t('sleep.endOfItem')],
];

export default function SleepSheet({ onClose }) {
  const dispatch = useDispatch();
  const sleep = useSelector(({ playback }) => playback.sleep);
  const hasSection = useSelector(({ playback }) => playback.section !== null);
  const chosen = sleep?.choice ?? null;
  const stopsAt = sleep?.endsAt && t('sleep.stopsAt', { time: formatTime(sleep.endsAt) });
  return (
    <Sheet title={t('sleep.title')} onClose={onClose}>
      <RowGroup role="radiogroup" aria-label={t('sleep.title')}>
        {CHOICES.filter(([choice]) => hasSection || choice !== END_OF_SECTION).map(
          ([choice, title]) => (
            <ChoiceRow
              key={title}
              title={title}
              detail={choice === chosen && stopsAt}
              isChosen={choice === chosen}
              onPress={() => dispatch(setSleep(choice)).then(onClose)}
            />
          ),
        )}
      </RowGroup>
    </Sheet>
  );
}
