import { createSlice } from '@reduxjs/toolkit';

// Where the reader is in its text. Turning or folding the phone builds it anew, so this is kept here.
// - `scrolledTo` is the offset at the top, while the page has been moved away from the voice.
// - `jump` is the latest `{ start, end }` that it was sent to, which is marked if it isn't empty.
// - `wayBack` is `{ scrolledTo, position, isHeard }` as they were before the jumps.
const UNMOVED = { id: null, scrolledTo: null, jump: null, wayBack: null };

export const readerSlice = createSlice({
  name: 'reader',
  initialState: UNMOVED,
  reducers: {
    readerChanged: (reader, { payload }) => ({
      ...(reader.id === payload.id ? reader : UNMOVED),
      ...payload,
    }),
  },
});

export const { readerChanged } = readerSlice.actions;

export const selectReader = ({ reader }, id) => (reader.id === id ? reader : UNMOVED);
