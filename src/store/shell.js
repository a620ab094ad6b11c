import { createSlice, nanoid } from '@reduxjs/toolkit';

// What surrounds the screens: the day, the connection, and whatever is open over them.
export const shellSlice = createSlice({
  name: 'shell',
  initialState: {
    now: 0,
    today: '',
    isOnline: true,
    isRefreshing: false,
    notice: null,
    overlay: null,
    // Screens that the store calls up, each with how often it was asked for since it last closed.
    screens: { Reader: 0, Import: 0, Paywall: 0, Suggestions: 0 },
    // The id outlasts closing, so that the reader keeps its text while it slides away.
    reader: { id: null, scrolledTo: null },
  },
  reducers: {
    shellChanged: (shell, { payload }) => ({ ...shell, ...payload }),
    noticeShown: {
      prepare: (message, canUndo = false) => ({ payload: { message, canUndo } }),
      reducer: (shell, { payload }) => ({ ...shell, notice: payload }),
    },
    noticeDismissed: (shell) => ({ ...shell, notice: null }),
    overlayOpened: {
      prepare: (name, props = {}) => ({ payload: { id: nanoid(), name, props } }),
      reducer: (shell, { payload }) => ({ ...shell, overlay: payload, notice: null }),
    },
    overlayClosed(shell, { payload: id }) {
      if (shell.overlay?.id === id) shell.overlay = null;
    },
    screenOpened(shell, { payload: name }) {
      shell.screens[name] += 1;
      // A sheet would hide the screen, but one that holds a share must not be lost.
      if (!shell.overlay?.props.shared) shell.overlay = null;
    },
    screenClosed(shell, { payload: name }) {
      shell.screens[name] = 0;
    },
    readerOpened(shell, { payload: id }) {
      shell.reader = { id, scrolledTo: null };
      shell.screens.Reader += 1;
    },
    readerMovedOn(shell, { payload: id }) {
      shell.reader = { id, scrolledTo: null };
    },
    readerScrolled(shell, { payload: offset }) {
      shell.reader.scrolledTo = offset;
    },
    readerClosed(shell) {
      shell.screens.Reader = 0;
    },
  },
});

export const {
  shellChanged,
  noticeShown,
  noticeDismissed,
  overlayOpened,
  overlayClosed,
  screenOpened,
  screenClosed,
  readerOpened,
  readerMovedOn,
  readerScrolled,
  readerClosed,
} = shellSlice.actions;

/** The time to the minute, for screens. */
export const selectNow = ({ shell }) => shell.now;
export const selectToday = ({ shell }) => shell.today;
export const selectIsOnline = ({ shell }) => shell.isOnline;
