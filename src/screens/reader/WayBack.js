import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../../components/Button.js';
import { SECOND } from '../../config/time.js';
import { radius, space } from '../../config/tokens.js';
import { t } from '../../i18n/index.js';
import { jumpBack } from '../../store/commands/reading.js';
import { selectIsSpeaking } from '../../store/playback.js';
import { readerChanged, selectReader } from '../../store/reader.js';

const OFFERED_FOR = 45 * SECOND;

/** The button that undoes a jump, or else returns to the voice. */
export default function WayBack({ id }) {
  const dispatch = useDispatch();
  const wayBack = useSelector((state) => selectReader(state, id).wayBack);
  const isAway = useSelector(
    (state) => selectIsSpeaking(state, id) && selectReader(state, id).scrolledTo !== null,
  );

  useEffect(() => {
    const timer =
      wayBack && setTimeout(() => dispatch(readerChanged({ id, wayBack: null })), OFFERED_FOR);
    return () => clearTimeout(timer);
  }, [dispatch, id, wayBack]);

  if (!wayBack && !isAway) return null;
  // Once the page is scrolled off a voice that jumped too, finding the voice comes first.
  const undoesJump = wayBack && !(isAway && 'position' in wayBack);
  return (
    <Button
      isSmall
      icon={undoesJump ? 'arrow-undo' : 'locate'}
      label={t(undoesJump ? 'reader.jumpBack' : 'reader.backToVoice')}
      style={styles.button}
      onPress={() => dispatch(undoesJump ? jumpBack(id) : readerChanged({ id, scrolledTo: null }))}
    />
  );
}

const styles = StyleSheet.create({
  button: { paddingHorizontal: space.gutter, borderRadius: radius.round },
});
