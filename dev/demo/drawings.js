// The demo sites' pictures. Each is a size and a list of `[colour, path]`, painted in order.

const box = (x, y, width, height) => `M${x} ${y}h${width}v${height}h${-width}z`;
const oval = (x, y, across, down = across) =>
  `M${x - across} ${y}a${across} ${down} 0 1 0 ${2 * across} 0a${across} ${down} 0 1 0 ${-2 * across} 0`;
const times = (count, draw) => Array.from({ length: count }, (_, index) => draw(index)).join('');
const waves = (y, lift) => `M0 ${y}q50 ${-lift} 100 0${'t100 0'.repeat(11)}V675H0z`;
const scene = (ground, ...layers) => ({ width: 1200, height: 675, ground, layers });
const icon = (ground, ...layers) => ({ width: 120, height: 120, ground, layers });

const wader = (x, size, bill) =>
  oval(x, 380 - 2 * size, 1.5 * size, size) +
  oval(x + 1.5 * size, 380 - 2.4 * size, 0.5 * size) +
  box(x - 0.3 * size, 380 - 1.2 * size, 5, 1.2 * size) +
  box(x + 0.2 * size, 380 - 1.2 * size, 5, 1.2 * size) +
  `M${x + 1.7 * size} ${380 - 2.4 * size}h14L${x + 2.3 * size} ${380 + bill}z`;

const onion = (x, y) =>
  `M${x} ${y - 190}c10 90 150 90 150 210c0 150 -300 150 -300 0c0 -120 140 -120 150 -210z`;
const onionHeart = (x, y) =>
  `M${x} ${y - 170}c0 90 70 90 70 190c0 145 -140 145 -140 0c0 -100 70 -100 70 -190z`;

export const drawings = {
  'harbour-notes': icon(
    '#17405C',
    ['#F4EBD9', 'M62 18v58H28zM68 34l24 42H68z'],
    ['#F08A3C', 'M24 82h74l-12 16H36z'],
  ),
  'slow-kitchen': icon('#B5482A', [
    '#FCEBD0',
    `M22 58h76q0 40 -38 40t-38 -40z${times(3, (n) => oval(42 + 18 * n, 36, 4, 13))}`,
  ]),
  'plot-nineteen': icon('#3F6B3A', [
    '#EAF2D7',
    `${box(57, 52, 6, 48)}M60 66Q22 68 24 34q38 -2 36 32M60 56Q58 20 96 22q2 36 -36 34`,
  ]),
  pilot: scene(
    '#1D3350',
    ['#F4EBD9', oval(210, 140, 52)],
    ['#0E1826', 'M620 0H1200V600H720Q650 300 620 0z'],
    ['#F7D98A44', 'M395 432L960 170V400z'],
    ['#D9C59A', box(850, 0, 5, 500) + box(905, 0, 5, 500)],
    ['#D9C59A', times(13, (n) => box(844, 22 + 38 * n, 72, 7))],
    ['#F08A3C', `${oval(880, 242, 15)}M858 260h44l4 100h-18l-8 -44l-8 30h-18z`],
    ['#27506F', waves(520, 26)],
    ['#F4EBD9', 'M300 430h100l30 62H290z'],
    ['#1D3350', box(318, 446, 30, 24) + box(360, 446, 30, 24)],
    ['#F08A3C', 'M190 492H590l-60 80H210z'],
    ['#34688C', waves(568, -30)],
    ['#4A84A8', waves(630, 28)],
  ),
  mud: scene(
    '#F6DFC0',
    ['#F0A868', oval(860, 250, 96)],
    ['#8FA08A', 'M0 300q160 -90 380 -30t380 20t440 -20v70H0z'],
    ['#9A7756', box(0, 330, 1200, 345)],
    ['#EFD9BC', 'M820 330h90q-330 70 -130 130t-40 215H400q420 -130 220 -200t200 -145z'],
    ['#2F5D7C', 'M130 440l290 56q-40 62 -110 50l-130 -26q-44 -14 -50 -80z'],
    [
      '#3D2E22',
      `M276 470l44 -230h8l-44 232z${times(5, (n) => oval(950 + 46 * n, 470 + 22 * (n % 3), 13, 8))}`,
    ],
  ),
  waders: scene(
    '#E7EFF0',
    ['#B59470', box(0, 380, 1200, 295)],
    ['#9A7756', box(0, 470, 1200, 205)],
    ['#7D5D41', box(0, 570, 1200, 105)],
    ['#3D2E22', wader(190, 40, 12)],
    ['#3D2E22', wader(490, 58, 100)],
    ['#3D2E22', wader(860, 88, 220)],
    ['#F3B9A0', oval(288, 402, 18, 7) + oval(628, 492, 26, 8) + oval(1066, 614, 40, 10)],
  ),
  onions: scene(
    '#2F4A47',
    ['#E9DCC3', box(0, 470, 1200, 205)],
    ['#8E3B52', onion(880, 390)],
    ['#A9516A', onionHeart(880, 390)],
    ['#C77F32', onion(320, 390)],
    ['#DB9A4A', onionHeart(320, 390)],
    ['#E3AE5E', onion(600, 440)],
    ['#F0C884', onionHeart(600, 440)],
  ),
  'stale-bread': scene(
    '#DCE6EA',
    ['#7D5D41', box(120, 510, 960, 36)],
    ['#B9772F', 'M220 510q-20 -300 290 -300t290 300z'],
    ['#F2D9A6', times(3, (n) => `M${350 + 120 * n} 380q10 -90 80 -120q-20 80 -80 120z`)],
    ['#B9772F', 'M830 510V350q0 -70 90 -70t90 70v160z'],
    ['#F7E8C6', 'M844 498V352q0 -58 76 -58t76 58v146z'],
  ),
  winter: scene(
    '#E9D3C4',
    ['#FBF3E4', oval(260, 300, 80)],
    ['#7E8F6C', 'M0 400q300 -90 600 -20t600 -30v325H0z'],
    ['#4B6475', 'M820 470V300l130 -90l130 90v170z'],
    ['#F7D98A', box(915, 340, 70, 130)],
    ['#5A4332', times(3, (n) => oval(420, 510 + 58 * n, 330 + 40 * n, 20))],
    [
      '#3D2E22',
      times(
        4,
        (n) =>
          box(440 + 80 * n, 250 + 24 * (n % 2), 6, 250) +
          oval(434 + 80 * n, 250 + 24 * (n % 2), 22),
      ),
    ],
  ),
};
