import { expect, test } from './support/fixtures';

test('a double tap on Activate only activates', async ({ app }) => {
  await app.openDetector('Motion');
  await app.getButton('Activate').dblclick();
  await expect(app.getText('Armed')).toBeVisible();
});

test('a double tap on a tile does not activate its detector', async ({ app }) => {
  await app.getButton('Pocket, Off').dblclick();
  await app.tapButton('Back');
  expect(await app.getButton(/^Pocket,/).getAttribute('aria-label')).toBe('Pocket, Off');
});

test('a double tap on Get started types no digit', async ({ freshApp: app }) => {
  await app.tapButton('Next');
  await app.tapButton('Next');
  await app.getButton('Get started').dblclick();
  await expect(app.screen.getByRole('img', { name: '0 digits entered' })).toBeVisible();
});

test('a double tap on Cancel does not open the row under the dialog', async ({ app }) => {
  await app.tapPanelButton('Load sample history');
  await app.openHistory();
  await app.tapButton('Clear all');
  await app.getButton('Cancel').dblclick();
  await expect(app.screen.getByRole('heading', { name: 'History' })).toBeVisible();
});
