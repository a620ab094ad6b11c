import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import Snackbar from '../components/Snackbar.js';
import { SECOND } from '../config/time.js';
import { space } from '../config/tokens.js';
import { useIsSideways } from '../context/layout.js';
import { undoLast } from '../store/commands/undo.js';
import { noticeDismissed } from '../store/shell.js';

const UNDO_TIME = 10 * SECOND;
const readingTime = (message) => 2 * SECOND + 60 * message.length;

// High enough to clear the reader's controls, or the tabs and the now-playing bar.
function selectClearance({ playback }, isOverReader) {
  if (isOverReader) return 172;
  return playback.item ? 134 : 76;
}

export default function Notice({ isOverReader }) {
  const dispatch = useDispatch();
  const notice = useSelector(({ shell }) => shell.notice);
  const clearance = useSelector((state) => selectClearance(state, isOverReader));
  const isOverSheet = useSelector(({ shell }) => shell.overlay !== null);
  const insets = useSafeAreaInsets();
  const bottom = (useIsSideways() ? space.small : clearance) + insets.bottom;

  useEffect(() => {
    if (!notice) return;
    AccessibilityInfo.announceForAccessibility(notice.message);
    const time = notice.undo ? UNDO_TIME : readingTime(notice.message);
    const timer = setTimeout(() => dispatch(noticeDismissed()), time);
    return () => clearTimeout(timer);
  }, [dispatch, notice]);

  if (!notice) return null;
  return (
    <Snackbar
      message={notice.message}
      edge={isOverSheet ? { top: insets.top + space.small } : { bottom }}
      onUndo={notice.undo && (() => dispatch(undoLast()))}
    />
  );
}
