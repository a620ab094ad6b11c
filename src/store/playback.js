import { createSlice } from '@reduxjs/toolkit';
import { isActive } from '../player/playback.js';

// A mirror of the player's state, which player/playback.js describes.
export const playbackSlice = createSlice({
  name: 'playback',
  initialState: {},
  reducers: { playbackChanged: (_, { payload }) => payload },
});

export const { playbackChanged } = playbackSlice.actions;

export const selectPlayingItem = ({ playback }) => playback.item;
export const selectIsSpeaking = ({ playback }, id) =>
  playback.item?.id === id && isActive(playback);
