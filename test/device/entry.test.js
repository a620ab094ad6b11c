import { launch, see, services, share } from './support/app.js';
import { homeScreen } from './support/homeScreen.js';
import { requested } from './support/internet.js';
import { isIos, lockPhone, settle } from './support/phone.js';
import { filePayload, textPayload } from './support/shareSheet.js';
import { waitFor } from '@testing-library/react-native';
import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { strToU8, zipSync } from 'fflate';
import { URL as NodeUrl } from 'node:url';

test('the background task is registered, and updates the widgets with no screen', async () => {
  const [[name, runTask]] = defineTask.mock.calls;
  expect(registerTaskAsync).toHaveBeenCalledWith(name, expect.anything());

  homeScreen.placed = [{ widgetName: 'DailyPicks', widgetId: 1, height: 200 }];
  expect(await runTask()).toBe(BackgroundTaskResult.Success);
  await settle();
  expect(isIos ? homeScreen.reloaded : homeScreen.drawn).not.toBeNull();
});

test('on a locked phone, a long job’s pause lets a waiting native event in', async () => {
  await lockPhone();
  const order = [];
  const event = settle().then(() => order.push('event'));
  services.clock.after(0, () => order.push('job'));
  await event;
  // Only iOS keeps its timers running.
  if (isIos) jest.advanceTimersByTime(0);
  await settle();
  expect(order).toEqual(['event', 'job']);
});

test.each([
  'https://Bücher.example/é?é',
  'https://cafe\u0301.example:8443/',
  'https://例え。example/',
  'https://ｗｉｄｅ\u00ad.example/',
])('%s is asked for at the address that Node gives it', async (link) => {
  await launch();
  await share(textPayload(link));
  await waitFor(() => expect(requested).toContain(new NodeUrl(link).href));
});

test('a link in shared HTML is found', async () => {
  await launch();
  await share(textPayload('<p>Read <a href="https://harbour-notes.example/mud">this</a></p>'));
  await see('In Defence of Mud');
});

test('a shared ZIP from Pocket is offered for import', async () => {
  const csv = 'title,url,time_added,tags,status\nTides,https://a.example/tides,1600000000,,unread';
  await launch();
  await share(filePayload('pocket.zip', zipSync({ 'part_000000.csv': strToU8(csv) })));
  await see('1 article');
});
