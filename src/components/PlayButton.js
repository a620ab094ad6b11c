import { StyleSheet } from 'react-native';
import { radius } from '../config/tokens.js';
import { usePalette } from '../context/appearance.js';
import { t } from '../i18n/index.js';
import Icon from './Icon.js';
import Spinner from './Spinner.js';
import Tappable from './Tappable.js';

export default function PlayButton({
  isPlaying,
  isBusy,
  size,
  playLabel = t('player.play'),
  isOnAccent,
  ...props
}) {
  const [fill, tone] = isOnAccent ? ['onAccent', 'accent'] : ['accent', 'onAccent'];
  const disc = { width: size, height: size, backgroundColor: usePalette()[fill] };
  // A triangle looks centred only when it sits a little to the right.
  const nudge = { paddingLeft: isPlaying ? 0 : size / 16 };
  return (
    <Tappable
      aria-label={isPlaying ? t('player.pause') : playLabel}
      aria-busy={isBusy}
      style={[styles.button, disc, nudge]}
      {...props}
    >
      {isBusy ? (
        <Spinner tone={tone} />
      ) : (
        <Icon name={isPlaying ? 'pause' : 'play'} size={size / 2} tone={tone} />
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', borderRadius: radius.round },
});
