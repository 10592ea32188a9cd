import AxeBuilder from '@axe-core/playwright';
import { DESKTOP_VIEWPORT, expect, test } from './support/fixtures';
import { SCREEN_TOURS } from './support/screenTours';

const DISPLAYS = [
  { colorScheme: 'light', viewport: { width: 390, height: 844 }, textSize: '100%' },
  { colorScheme: 'dark', viewport: { width: 320, height: 568 }, textSize: '200%' },
] as const;

async function findSeriousViolations(page) {
  // The legacy mode opens no extra page for each run. It only omits cross-origin frames.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`));
}

function findSmallTargets(app) {
  return app.screen
    .locator('button, [role=radio], [role=checkbox], [role=switch], [role=slider]')
    .filter({ visible: true })
    .evaluateAll(elements =>
      elements
        .filter(element => Math.min(element.offsetWidth, element.offsetHeight) < 48)
        .map(element => element.ariaLabel ?? element.textContent),
    );
}

test.describe('on a desktop', () => {
  test.use({ viewport: DESKTOP_VIEWPORT });

  test('the page around the phone is accessible', async ({ app }) => {
    expect(await findSeriousViolations(app.page)).toEqual([]);
  });
});

for (const { colorScheme, viewport, textSize } of DISPLAYS) {
  test.describe(`${colorScheme}, ${viewport.width}×${viewport.height}, text at ${textSize}`, () => {
    test.use({ colorScheme, viewport });

    for (const [tourName, runTour] of Object.entries(SCREEN_TOURS)) {
      test(`the ${tourName} screens are accessible`, async ({ freshApp: app, page }) => {
        test.slow();
        await app.selectPanelOption('Text size', textSize);
        await runTour(app, async screenName => {
          expect.soft(await findSeriousViolations(page), screenName).toEqual([]);
          expect.soft(await findSmallTargets(app), screenName).toEqual([]);
          for (const key of await app.getButton(/^(1|OK)$/).all()) {
            await expect.soft(key, screenName).toBeInViewport({ ratio: 0.99 });
          }
        });
      });
    }
  });
}
