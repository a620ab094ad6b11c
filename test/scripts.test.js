import { execFile } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { promisify } from 'node:util';
import { atomFeed, webPage } from '../dev/demo/markup.js';
import { prose } from './support/content.js';
import { startServer } from './support/loopback.js';
import { newScratchPath } from './support/scratch.js';

async function inspect(args, env) {
  const { stdout } = await promisify(execFile)(process.execPath, ['scripts/inspect.js', ...args], {
    env,
  });
  return JSON.parse(stdout);
}

test('inspect saves a link and follows a feed with the real jobs, and lists what is spoken', async () => {
  const publishedAt = Date.now();
  const entries = ['Tides', 'Ropes'].map((title) => ({
    title,
    url: `/${title}`,
    publishedAt,
    text: prose(200),
  }));
  const feed = atomFeed({ title: 'Harbour', homeUrl: '/', entries });
  const server = await startServer(({ url }, response) =>
    response.end(
      url === '/feed' ? feed : webPage({ title: url.slice(1), text: prose(200), feedUrl: '/feed' }),
    ),
  );
  const [link, followed] = await Promise.all(
    ['link', 'follow'].map((kind) => inspect([kind, server.url('/Tides'), '--spoken'])),
  );
  await server.close();

  expect(link).toMatchObject({
    url: server.url('/Tides'),
    state: 'ok',
    text: prose(200),
    contents: [],
  });
  expect(link.blocks[0]).toMatchObject({ type: 'paragraph', text: prose(40) });
  expect(link.spoken.at(-1)).toBe('They watched sailing number 20 until the lamps were lit.');
  expect(followed).toMatchObject({
    title: 'Harbour',
    items: entries.map(({ title, text }) => ({ title, text })),
  });
  expect(followed.spoken).toContain('Next: Ropes, from Harbour.');
});

test('a date with no time is that day in Los Angeles too', async () => {
  const path = newScratchPath();
  writeFileSync(path, 'url,date\nhttps://a.example/1,2020-03-04\nhttps://a.example/2,43894');
  const { articles } = await inspect(['import', path], { TZ: 'America/Los_Angeles' });
  expect(articles.map(({ savedAt }) => savedAt)).toEqual(Array(2).fill('2020-03-04T08:00:00.000Z'));
});
