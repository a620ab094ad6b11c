import { createSlice } from '@reduxjs/toolkit';

// `step` is choose, reading, askDateOrder, preview, storing, done or failed.
export const transferSlice = createSlice({
  name: 'transfer',
  initialState: { step: 'choose' },
  reducers: {
    transferStepped: (_, { payload }) => payload,
    transferProgressed: (transfer, { payload }) => ({ ...transfer, progress: payload }),
  },
});

export const { transferStepped, transferProgressed } = transferSlice.actions;

export const selectIsTransferring = ({ transfer }) =>
  transfer.step === 'reading' || transfer.step === 'storing';
