import type { LaunchOptions } from '@playwright/test';
import which from 'which';

const COMMAND_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** This list replaces Playwright's own. */
const DISABLED_FEATURES = [
  // Chromium renders these hidden pages for each window, which costs more CPU than the app's start.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // No test uses a second renderer.
  'SpareRendererForSitePerProcess',
  // Input is dropped while the previous page is still painted.
  'PaintHolding',
  // These use the network.
  'AimEnabled',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
];

export function getLaunchOptions(extraArgs: string[] = []): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    COMMAND_NAMES.map(name => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error(
      `None of ${COMMAND_NAMES.join(', ')} is on PATH. Install Chromium or set CHROMIUM_PATH.`,
    );
  }
  return { executablePath, args: [`--disable-features=${DISABLED_FEATURES.join()}`, ...extraArgs] };
}
