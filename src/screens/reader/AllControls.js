import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import IconButton from '../../components/IconButton.js';
import RateControl from '../../components/RateControl.js';
import { SKIP_SECONDS } from '../../config/limits.js';
import { space } from '../../config/tokens.js';
import { useIsSideways } from '../../context/layout.js';
import { t } from '../../i18n/index.js';
import { skipBy, skipToNext, skipToPrevious, stepBy } from '../../store/commands/listening.js';
import { keepLastSentence } from '../../store/commands/reading.js';
import { changePrefs } from '../../store/commands/settings.js';
import { selectRate } from '../../store/prefs.js';
import { overlayOpened } from '../../store/shell.js';

const STEPS = [
  ['section', -1, 'arrow-up-circle-outline'],
  ['paragraph', -1, 'arrow-up'],
  ['paragraph', 1, 'arrow-down'],
  ['section', 1, 'arrow-down-circle-outline'],
];

export default function AllControls({ item, timeline, playButton }) {
  const dispatch = useDispatch();
  const isSideways = useIsSideways();
  const [showsSteps, setShowsSteps] = useState(false);
  const rate = useSelector(selectRate);
  const isIdle = useSelector(({ playback }) => playback.item?.id !== item.id);
  const hasNext = useSelector(({ playback }) => playback.upNext.length > 0);
  const hasWord = useSelector(({ playback }) => playback.word !== null);
  const isSleepSet = useSelector(({ playback }) => playback.sleep !== null);
  const row = [styles.row, isSideways && styles.fill];
  const button = (icon, label, action, more) => (
    <IconButton
      key={label}
      icon={icon}
      label={t(label)}
      disabled={isIdle}
      onPress={() => dispatch(action)}
      {...more}
    />
  );

  return (
    <>
      <View style={styles.row}>
        {button(isSleepSet ? 'moon' : 'moon-outline', 'sleep.title', overlayOpened('sleep'), {
          caption: t('sleep.short'),
          size: 18,
        })}
        {timeline}
        {button('bookmarks-outline', 'player.keep', keepLastSentence(), {
          caption: t('player.keepShort'),
          size: 18,
          disabled: isIdle || !hasWord,
        })}
      </View>
      <View style={isSideways && styles.sideBySide}>
        <View style={[row, styles.main]}>
          {button('play-skip-back', 'player.previous', skipToPrevious(), {
            caption: t('player.previous'),
            style: styles.end,
          })}
          {button('play-back', 'player.back', skipBy(-SKIP_SECONDS), {
            caption: t('player.backShort'),
          })}
          {playButton}
          {button('play-forward', 'player.forward', skipBy(SKIP_SECONDS), {
            caption: t('player.forwardShort'),
          })}
          {button('play-skip-forward', 'player.next', skipToNext(), {
            caption: t('player.next'),
            style: styles.end,
            disabled: isIdle || !hasNext,
          })}
        </View>
        <View style={row}>
          <IconButton
            icon={showsSteps ? 'speedometer-outline' : 'swap-vertical'}
            size={18}
            caption={t(showsSteps ? 'player.speed' : 'player.steps')}
            label={t(showsSteps ? 'player.showSpeed' : 'player.showSteps')}
            onPress={() => setShowsSteps(!showsSteps)}
          />
          {showsSteps ? (
            STEPS.map(([unit, direction, icon]) =>
              button(
                icon,
                `player.${unit}${direction < 0 ? 'Back' : 'Forward'}`,
                stepBy(unit, direction),
                { caption: t(`player.${unit}Short`), size: 18 },
              ),
            )
          ) : (
            <RateControl
              isCompact
              rate={rate}
              style={styles.fill}
              onChange={(chosen) => dispatch(changePrefs({ rate: chosen }))}
            />
          )}
          {button('list', 'player.upNext', overlayOpened('upNext'), { disabled: false })}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.tiny,
  },
  main: { paddingHorizontal: space.small },
  sideBySide: { flexDirection: 'row', gap: space.large },
  fill: { flex: 1 },
  end: { minWidth: 60 },
});
