import { AxeBuilder } from '@axe-core/playwright';
import { TOUCH_TARGET } from '../../src/config/tokens.js';
import { expect, test } from './support/fixtures.js';
import { tour, WINDOWS } from './support/tour.js';

const CONTROLS =
  'input, button, [role=tab], [role=radio], [role=switch], [role=checkbox], [role=slider]';
const COUNTING = /unread|streak|\(\d+\)|\d+ (new|unheard|items|posts|saves|waiting)/i;

async function findSeriousFaults(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
}

function findSmallTargets(page) {
  return page
    .locator(CONTROLS)
    .filter({ visible: true })
    .evaluateAll(
      (controls, least) =>
        controls
          .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < least)
          .map((control) => control.ariaLabel ?? control.textContent),
      TOUCH_TARGET,
    );
}

for (const [size, colorScheme] of [
  ['narrow', 'light'],
  ['phone', 'dark'],
  ['foldable', 'dark'],
  ['tablet', 'light'],
]) {
  test(`every screen is accessible and counts nothing: ${size}, ${colorScheme}`, async ({
    app,
    page,
  }) => {
    test.slow();
    await page.setViewportSize(WINDOWS[size]);
    await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
    await tour(app, async (name) => {
      expect.soft(await findSeriousFaults(page), name).toEqual([]);
      expect.soft(await findSmallTargets(page), name).toEqual(['Dev tools']);
      expect.soft(await page.locator('body').innerText(), name).not.toMatch(COUNTING);
    });
  });
}
