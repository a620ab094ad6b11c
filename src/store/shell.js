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
    // Screens that something other than a tap can call up.
    screens: { Import: false, Paywall: false, Suggestions: false },
    // The id outlasts closing, so that the reader keeps its text while it slides away.
    reader: { id: null, isOpen: false, scrolledTo: null },
  },
  reducers: {
    shellChanged: (shell, { payload }) => ({ ...shell, ...payload }),
    noticeShown: {
      prepare: (message, canUndo = false) => ({ payload: { id: nanoid(), message, canUndo } }),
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
      shell.screens[name] = true;
      // A sheet would hide the screen, but one that holds a share must not be lost.
      if (!shell.overlay?.props.shared) shell.overlay = null;
    },
    screenClosed(shell, { payload: name }) {
      shell.screens[name] = false;
    },
    readerOpened(shell, { payload: id }) {
      shell.reader = { id, isOpen: true, scrolledTo: null };
    },
    readerMovedOn(shell, { payload: id }) {
      Object.assign(shell.reader, { id, scrolledTo: null });
    },
    readerScrolled(shell, { payload: offset }) {
      shell.reader.scrolledTo = offset;
    },
    readerClosed(shell) {
      shell.reader.isOpen = false;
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
