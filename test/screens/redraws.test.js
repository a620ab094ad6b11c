import { configureStore } from '@reduxjs/toolkit';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { Text } from 'react-native';
import { Provider } from 'react-redux';
import CrashGuard from '../../src/components/CrashGuard.js';
import { defaultPrefs } from '../../src/rules/prefs.js';
import Block from '../../src/screens/reader/Block.js';
import { playbackChanged, playbackSlice } from '../../src/store/playback.js';
import { prefsSlice } from '../../src/store/prefs.js';
import { plainContent } from '../../src/text/plainContent.js';
import { sentenceAt } from '../../src/text/sentences.js';
import { shortBlocks } from '../../src/text/shortBlocks.js';
import { wordAt } from '../../src/text/words.js';
import { prose } from '../support/content.js';
import { createTestLog } from '../support/testLog.js';

jest.mock('expo-font', () => ({ isLoaded: () => true }));

test('a spoken word redraws its own paragraph and no other', () => {
  const text = prose(120);
  const content = plainContent(text);
  const store = configureStore({
    reducer: { playback: playbackSlice.reducer, prefs: prefsSlice.reducer },
  });
  const say = (word) => {
    const offset = text.indexOf(word, text.indexOf('number 5'));
    store.dispatch(
      playbackChanged({
        item: { id: 'A' },
        sentence: sentenceAt(text, offset),
        word: wordAt(text, offset),
      }),
    );
  };
  const onRender = jest.fn();
  say('came');
  render(
    <Provider store={store}>
      {shortBlocks(content).map((block, index) => (
        <Profiler key={index} id={`paragraph ${index + 1}`} onRender={onRender}>
          <Block owner={{ id: 'A' }} {...{ content, block }} marks={[]} type={defaultPrefs} />
        </Profiler>
      ))}
    </Provider>,
  );

  onRender.mockClear();
  act(() => say('back'));
  expect(onRender.mock.calls.map(([id]) => id)).toEqual(['paragraph 2']);
  expect(screen.getByTestId('word')).toHaveTextContent('back');
});

test('a crash while drawing shows no raw error, and offers a restart', () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const log = createTestLog();
  let isBroken = true;
  function Fragile() {
    if (isBroken) throw new Error('undefined is not a function');
    return <Text>Listen Now</Text>;
  }
  render(
    <CrashGuard onCrash={log.crash}>
      <Fragile />
    </CrashGuard>,
  );
  expect(screen.queryByText(/undefined/)).toBeNull();
  expect(log.read()).toContain('undefined is not a function');

  isBroken = false;
  fireEvent.press(screen.getByLabelText('Restart Earleaf'));
  expect(screen.getByText('Listen Now')).toBeOnTheScreen();
});
