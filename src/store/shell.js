import { createSlice, nanoid } from '@reduxjs/toolkit';

// What surrounds the screens: the day, the connection, work under way, and the sheet or notice.
export const shellSlice = createSlice({
  name: 'shell',
  initialState: {
    now: 0,
    today: '',
    isOnline: true,
    isSignalLost: false,
    isStoreReachable: true,
    // How many of each kind of work are running.
    work: { checkingFeeds: 0, choosingPicks: 0, changingItems: 0 },
    // `{ message, undo }`. commands/undo.js describes `undo`.
    notice: null,
    overlay: null,
    // The address of each host's icon.
    icons: {},
    // The feeds that Suggestions has found so far.
    suggested: [],
    libraryFilter: 'all',
  },
  reducers: {
    shellChanged: (shell, { payload }) => ({ ...shell, ...payload }),
    workStarted: (shell, { payload: name }) => void (shell.work[name] += 1),
    workEnded: (shell, { payload: name }) => void (shell.work[name] -= 1),
    noticeShown: {
      prepare: (message, undo = null) => ({ payload: { message, undo } }),
      reducer: (shell, { payload }) => ({ ...shell, notice: payload }),
    },
    noticeDismissed: (shell) => ({ ...shell, notice: null }),
    overlayOpened: {
      prepare: (name, props = {}) => ({ payload: { id: nanoid(), name, props } }),
      reducer(shell, { payload }) {
        shell.overlay = payload;
        if (!shell.notice?.undo) shell.notice = null;
      },
    },
    overlayClosed(shell, { payload: id }) {
      if (shell.overlay?.id === id) shell.overlay = null;
    },
    screenChanged(shell) {
      // A sheet would hide the new screen, but one that holds a share must not be lost.
      if (!shell.overlay?.props.shared) shell.overlay = null;
    },
  },
});

export const {
  shellChanged,
  workStarted,
  workEnded,
  noticeShown,
  noticeDismissed,
  overlayOpened,
  overlayClosed,
  screenChanged,
} = shellSlice.actions;

/** The time to the minute, for screens. */
export const selectNow = ({ shell }) => shell.now;
export const selectToday = ({ shell }) => shell.today;
/** False also when the phone says that it is online, but nothing answers. */
export const selectIsOnline = ({ shell }) => shell.isOnline && !shell.isSignalLost;
/** Whether a request is worth a try when the listener asks for one. */
export const selectHasNetwork = ({ shell }) => shell.isOnline;
export const selectIsCheckingFeeds = ({ shell }) => shell.work.checkingFeeds > 0;
export const selectIsChoosingPicks = ({ shell }) => shell.work.choosingPicks > 0;
