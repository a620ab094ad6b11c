import { readMarkup } from '../../../src/formats/article/readMarkup.js';
import { promisesMore } from '../../../src/rules/summaries.js';
import { prose } from '../../support/content.js';
import { markupToText } from './pages.js';

test.each([
  [
    'blocks stay apart',
    '<p>One<h2>Two</h2><ul><li>Three<li>Four</ul>Five',
    'One\n\n\nTwo\n\nThree\n\nFour\n\nFive',
  ],
  ['one break is a line and two a paragraph', 'Calm <br> sea<br>\n<br>Sky', 'Calm\nsea\n\nSky'],
  ['inline tags split no word', '<b>T</b>he <i>old</i> <a href="/">fer</a>ry', 'The old ferry'],
  ['spaces are single', ' a&nbsp; b\n\tc<p>&nbsp;</p><p>&#160;</p>', 'a b c'],
  [
    'entities are decoded once',
    'Fish &amp;amp; chips &lt;b&gt; har&shy;bour',
    'Fish &amp; chips <b> harbour',
  ],
  ['a lone link stays', '<a href="https://b.example/">Tide tables</a>', 'Tide tables'],
  [
    'prefixed tags are read',
    '<xhtml:p>One</xhtml:p><xhtml:p>Two<xhtml:br/>Three</xhtml:p>',
    'One\n\nTwo\nThree',
  ],
  ['self-closed tags hold nothing', '<script src="a"/><iframe/><p/>One<div/>Two', 'One\n\nTwo'],
  ['a stray end tag ends no block', '<b><p>One</b> two</i></div> three', 'One two three'],
  ["a button's blocks stay in it", '<p>One <button><div>Copy</div></button>two</p>', 'One two'],
  ['a wrapper named like clutter stays', '<div class="newsletter"><p>One</p></div>', 'One'],
  ['exponents and inline code stay', '9 m<sup>2</sup> of <code>deck</code>', '9 m² of deck'],
  ['nothing is nothing', '', ''],
])('%s', (_, html, text) => {
  expect(markupToText(html)).toBe(text);
});

test.each([
  '<sup><a href="#cite-1"><span>[</span>1<span>]</span></a></sup>',
  '<sup>[<i>citation needed</i>]</sup>',
  '<a href="https://harbour.example/ferry#footnote-2">2</a>',
  ' [<a href="#f3n"><font>3</font></a>]',
])('the note marker %s is dropped', (marker) => {
  expect(markupToText(`<p>It sailed.${marker} It sank.</p>`)).toBe('It sailed. It sank.');
});

test.each([
  '<p>The post <a href="/a">Ferry</a> appeared first on <a href="/">Harbour</a>.</p>',
  '<div class="sharedaddy"><h3>Share this:</h3><a href="/?share=x">Mastodon</a></div>',
  '<p><a href="https://social.example/intent/tweet?url=a">Post about it</a></p>',
  '<p class="button-wrapper"><a href="/subscribe">Get the next one</a></p>',
])('the boilerplate %s is dropped', (boilerplate) => {
  expect(markupToText(`<p>It sailed.</p>${boilerplate}`)).toBe('It sailed.');
});

test.each([
  ['', false],
  ['<p><a href="/a">Read more</a></p>', true],
  ['<p>Read more: <a href="/a">The ferry returns</a></p>', true],
  ['<footer><a class="btn" href="/a#more">Continue reading →</a></footer>', true],
  ['<p>[&#8230;]</p><p>The post Ferry appeared first on Harbour.</p>', true],
])('a long body that ends with “%s” is a summary: %s', (ending, expected) => {
  expect(promisesMore(readMarkup(`<p>${prose(400)}</p>${ending}`).text)).toBe(expected);
});
