import { addressKey, findAddress, mayFollowLink } from '../../src/text/addresses.js';

test.each([
  [' example.com ', 'https://example.com'],
  ['Example.com/Story?id=1', 'https://Example.com/Story?id=1'],
  ['feed://example.com/rss', 'https://example.com/rss'],
  ['feed:http://example.com/rss', 'http://example.com/rss'],
  ['Read this (https://example.com/a).', 'https://example.com/a'],
  ['Mercury\nhttps://example.com/Mercury_(planet)', 'https://example.com/Mercury_(planet)'],
  ['HTTPS://example.com/é', 'https://example.com/%C3%A9'],
  ['', null],
  ['hello there', null],
  ['https://', null],
  ['me@example.com', null],
  ['ftp://example.com', null],
  ['javascript:void(0)', null],
])('the address in %j', (input, address) => {
  expect(findAddress(input)).toBe(address);
});

test('addresses are the same but for scheme, www., last slash, fragment and tracking', () => {
  const key = addressKey('https://example.com/a?id=1');
  expect(addressKey('http://WWW.Example.com/a/?utm_source=x&id=1&fbclid=y#top')).toBe(key);
  for (const other of [
    'example.com/a?id=2',
    'example.com/a?id=1#!/2',
    'example.com/a?id=1#/2',
    'example.com/A?id=1',
    'blog.example.com/a?id=1',
  ]) {
    expect(addressKey(`https://${other}`)).not.toBe(key);
  }
});

test.each([
  'localhost',
  'localhost.',
  '127.0.0.1:8080',
  '0x7f.1',
  '[::1]',
  '10.0.0.1',
  '172.20.0.1',
  '192.168.1.1',
  'printer.local',
  'router',
])('a link to %s is followed only from a private page', (host) => {
  expect(mayFollowLink(`http://${host}/`, 'https://example.com/')).toBe(false);
  expect(mayFollowLink(`http://${host}/`, 'http://localhost/')).toBe(true);
});

test('public links are followed', () => {
  expect(mayFollowLink('https://10.example.org/', 'https://example.com/')).toBe(true);
});
