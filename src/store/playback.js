import { createSlice } from '@reduxjs/toolkit';
import { describePlayback, isActive, willResume } from '../player/playback.js';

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
export const selectIsActive = ({ playback }) => isActive(playback);
export const selectIsFetching = ({ playback }, id) =>
  playback.item?.id === id && playback.isFetching;
export const selectWillResume = ({ playback, shell }) => willResume(playback, shell.today);
export const selectPlaybackLine = ({ playback }) => describePlayback(playback);
