import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import Snackbar from '../components/Snackbar.js';
import { SECOND } from '../config/time.js';
import { space } from '../config/tokens.js';
import { useIsSideways } from '../context/layout.js';
import { undoLast } from '../store/commands/setAside.js';
import { noticeDismissed } from '../store/shell.js';

const UNDO_TIME = 10 * SECOND;
const readingTime = (message) => 2 * SECOND + 60 * message.length;

// High enough to clear the reader's controls, or the tabs and the now-playing bar.
function selectClearance({ shell, playback }) {
  if (shell.screens.Reader > 0) return 172;
  return playback.item ? 134 : 76;
}

export default function Notice() {
  const dispatch = useDispatch();
  const notice = useSelector(({ shell }) => shell.notice);
  const clearance = useSelector(selectClearance);
  const bottom = (useIsSideways() ? space.small : clearance) + useSafeAreaInsets().bottom;

  useEffect(() => {
    if (!notice) return;
    AccessibilityInfo.announceForAccessibility(notice.message);
    const time = notice.canUndo ? UNDO_TIME : readingTime(notice.message);
    const timer = setTimeout(() => dispatch(noticeDismissed()), time);
    return () => clearTimeout(timer);
  }, [dispatch, notice]);

  if (!notice) return null;
  return (
    <Snackbar
      message={notice.message}
      bottom={bottom}
      onUndo={notice.canUndo && (() => dispatch(undoLast()))}
    />
  );
}
