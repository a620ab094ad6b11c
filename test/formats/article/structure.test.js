import { readMarkup } from '../../../src/formats/article/readMarkup.js';
import {
  PAGE_URL,
  STORY,
  blocksOf,
  markupToText,
  paragraphs,
  readArticle,
  withTexts,
} from './pages.js';

test('headings keep their level and items their depth and number', () => {
  const html = `<h3>Kit</h3><ol start="4"><li><p>Rope</p><p>Dry it.</p><ul><li>Hemp</ul><li>Oars</ol>
    <blockquote><p>Low tide,<br>high hopes</p></blockquote>`;
  expect(blocksOf(html).map(({ isSpoken, ...block }) => block)).toEqual([
    { type: 'heading', level: 3, text: 'Kit' },
    { type: 'item', level: 1, number: 4, text: 'Rope' },
    { type: 'paragraph', text: 'Dry it.' },
    { type: 'item', level: 2, text: 'Hemp' },
    { type: 'item', level: 1, number: 5, text: 'Oars' },
    { type: 'quote', text: 'Low tide,\nhigh hopes' },
  ]);
});

test('ranges cover their words, and only http links are links', () => {
  const content = readMarkup(
    `<p>Ask<a href="../quay?a=1&amp;b=2"> the <b>old</b> pilot </a>or <a href="javascript:go()">me</a></p>
      <em><p>Type <code>sail</code></p><p>twice</p></em>`,
    PAGE_URL,
  );
  expect(withTexts(content, content.ranges)).toEqual([
    { type: 'link', text: 'the old pilot', href: 'https://harbour.example/quay?a=1&b=2' },
    { type: 'strong', text: 'old' },
    { type: 'emphasis', text: 'Type sail' },
    { type: 'code', text: 'sail' },
    { type: 'emphasis', text: 'twice' },
  ]);
});

test.each([
  [
    '<pre><code>\n  if (a &lt; b)\n\n\n\t<b>sail</b>  ();\n</code></pre>',
    '  if (a < b)\n\n\n\tsail  ();',
  ],
  ['<pre class="highlight"><div>cast off</div><div>  row</div></pre>', 'cast off\n  row'],
  ['<pre>npm install oars</pre>', 'npm install oars'],
])('the code %j keeps its white space', (html, text) => {
  expect(blocksOf(html)).toEqual([{ type: 'code', isSpoken: false, text }]);
});

test('verse in <pre> is spoken, line by line', () => {
  expect(markupToText('<pre>Grey gull, loud gull,\n  perched on the rail.</pre>')).toBe(
    'Grey gull, loud gull,\nperched on the rail.',
  );
});

test('a table keeps its columns through empty and joined cells', () => {
  const html = `<table><caption>Trips</caption><thead><tr><td><th>May<th>June<tbody>
    <tr><td rowspan="2">Ferry<td><td><p>3</p><p>or 4</p><tr><td>5<td>6<tr><td colspan="2">All<td>9</table>`;
  expect(blocksOf(html)).toMatchObject([
    { type: 'note', text: 'Trips' },
    {
      type: 'table',
      hasHeader: true,
      text: '\u2060\tMay\tJune\nFerry\t\t3 or 4\n\t5\t6\nAll\t\t9',
    },
  ]);
});

test('sentences beside bullets in a table are spoken', () => {
  const html = '<table><tr><td>•<td>Bring a coat.<tr><td>•<td>Pay on board.</table>';
  expect(markupToText(html)).toBe('Bring a coat.\n\nPay on board.');
});

test('notes are shown after their sentence, and not spoken', () => {
  const html = `<p>We rowed<span class="sidenote"><sup>1</sup>Badly.</span> home.</p>
    <ol class="footnotes"><li>It rained. <a href="#r2">↩</a></ol>`;
  expect(blocksOf(html)).toEqual([
    { type: 'paragraph', isSpoken: true, text: 'We rowed home.' },
    { type: 'note', isSpoken: false, text: 'Badly.' },
    { type: 'note', isSpoken: false, text: 'It rained.' },
  ]);
});

test('references are shown but not spoken, unless they are a chapter of prose', () => {
  const { text, content } = readArticle(
    `${paragraphs()}<h2>References</h2><p>Alder, A. (1999). Tides.</p>`,
  );
  expect(text).toBe(STORY);
  expect(content.text).toBe(`${STORY}\n\nReferences\n\nAlder, A. (1999). Tides.`);
  expect(
    readArticle(`${paragraphs()}<h2>References</h2><p>Ask a captain for one.</p>`).text,
  ).toContain('Ask a captain');
});

test.each([
  ['3 × 10<sup>−4</sup> and ax<sup>2</sup>', '3 × 10⁻⁴ and ax²'],
  ['2<sup>k+1</sup> on the 4<sup>th</sup>', '2^(k+1) on the 4th'],
  ['It sank in 1961.<sup>7</sup> Nobody minded<sup>8,9</sup>.', 'It sank in 1961. Nobody minded.'],
  ['5<sup>1</sup>/<sub>2</sub> knots', '5 1⁄2 knots'],
  ['5<span>1</span>&frasl;<span>2</span> knots', '5 1⁄2 knots'],
  [
    'So <math><msup><mi>v</mi><mn>2</mn></msup><mo>&lt;</mo><mfrac><mi>g</mi><mi>k</mi></mfrac></math> here',
    'So v² < g/k here',
  ],
  [
    'All <math><mn>7</mn><annotation>7</annotation></math><span aria-hidden="true">7</span> sailed',
    'All 7 sailed',
  ],
  ['So <script type="math/tex">\\pi r^2</script> it is', 'So π r² it is'],
  ['So <img class="math" alt="{\\displaystyle \\frac{a+b}{2}}"> it is', 'So (a+b)/2 it is'],
  ['A <span>sheet<span class="term-definition">A rope.</span></span> broke', 'A sheet broke'],
  ['<p>The <button>keel</button> held.</p><button>Save</button>', 'The keel held.'],
])('%s is read as “%s”', (html, text) => {
  expect(markupToText(html)).toBe(text);
});

describe('pictures', () => {
  const src = 'https://harbour.example/boat.jpg';

  test('a figure keeps its size, alt text, caption and credit', () => {
    const html = `<p>Look.</p><figure><img src="/boat.jpg" alt="A &quot;boat&quot;" width="640" height="480.4">
      <figcaption><p>At rest.</p><p>Ann Alder</p></figcaption></figure>`;
    expect(blocksOf(html)[1]).toEqual({
      type: 'image',
      isSpoken: false,
      src,
      alt: 'A "boat"',
      width: 640,
      height: 480,
      text: 'At rest. Ann Alder',
    });
    expect(readMarkup(html, PAGE_URL).image).toBe(src);
  });

  test.each([
    '<img src="data:image/gif;base64,AA" data-src="/boat.jpg">',
    '<img src="/s.jpg" srcset="/w,2/s.jpg 300w, /boat.jpg 1200w,/huge.jpg 4000w">',
    '<picture><source srcset="/boat.jpg 2x"><img></picture>',
    '<img src="/grey.png"><noscript><img src="/boat.jpg"></noscript>',
  ])('%s is found', (html) => {
    expect(blocksOf(html)).toMatchObject([{ src }]);
  });

  test.each([
    '<img src="/a.gif" width="1" height="1">',
    '<img src="https://count.example/pixel?id=4">',
    '<img src="/ann.jpg" class="avatar">',
    '<img src="/tick.png" width="24">',
    '<img src="file:///boat.jpg">',
  ])('%s is left out', (html) => {
    expect(blocksOf(html)).toEqual([]);
  });
});

describe('a whole document', () => {
  test('loses no text to a class or a phrase, but loses its markers', () => {
    const html = `<p class="comment">Advertisement</p><p>We<span epub:type="pagebreak">9</span> left.<a epub:type="noteref">a</a></p>
      <footer>Ann</footer><aside epub:type="footnote">At dawn.</aside>`;
    expect(blocksOf(html, { isWhole: true })).toMatchObject([
      { text: 'Advertisement' },
      { text: 'We left.' },
      { text: 'Ann' },
      { type: 'note', text: 'At dawn.' },
    ]);
  });

  test('has its pictures resolved and its anchors placed', () => {
    const anchors = {};
    const html = `<section id="top"><svg><image xlink:href="cover.jpg"/></svg><img id="gone" src="lost.jpg">
      <p>One<a name="one"/></p><table><tr><td>a<td>b<tr><td id="cell">c<td>d</table></section><a id="end"/>`;
    const blocks = blocksOf(html, {
      isWhole: true,
      resolvePicture: (src) => (src === 'cover.jpg' ? 'book:cover' : null),
      onAnchor: (id, index) => (anchors[id] = index),
    });
    expect(blocks).toMatchObject([{ src: 'book:cover' }, { text: 'One' }, { type: 'table' }]);
    expect(anchors).toEqual({ top: 0, gone: 1, one: 1, cell: 2, end: 3 });
  });
});
