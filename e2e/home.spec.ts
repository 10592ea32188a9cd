import { expect, test } from './support/fixtures';

test('an armed Home shows every tile and the History link without scrolling', async ({ app }) => {
  await app.armDetector('Wi-Fi');
  await app.tapButton('Back');
  await expect(app.getButton(/^History/)).toBeInViewport({ ratio: 1 });
});

test('the longest detector name is not broken at any width or text size', async ({ app, page }) => {
  const name = app.getText('Clap/Whistle');
  const countLines = () =>
    name.evaluate(element =>
      Math.round(element.clientHeight / parseFloat(getComputedStyle(element).lineHeight)),
    );
  for (const textSize of await app.getPanelField('Text size').locator('option').allTextContents()) {
    await app.selectPanelOption('Text size', textSize);
    for (const width of [320, 360, 430]) {
      await page.setViewportSize({ width, height: 700 });
      await expect.poll(countLines, `${textSize} at ${width}`).toBe(1);
    }
  }
});
