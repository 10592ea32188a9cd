import type { Locator, Page } from '@playwright/test';

interface TouchPoint {
  id: number;
  x: number;
  y: number;
}

/** 'touchEnd' lifts the fingers in `points`. The other types list every finger that is down. */
type SendTouch = (
  type: 'touchStart' | 'touchMove' | 'touchEnd',
  ...points: TouchPoint[]
) => Promise<unknown>;

/** Playwright's own touch screen can only tap with one finger. */
export async function connectTouchScreen(page: Page): Promise<SendTouch> {
  const session = await page.context().newCDPSession(page);
  return (type, ...touchPoints) => session.send('Input.dispatchTouchEvent', { type, touchPoints });
}

export async function getTouchPoint(element: Locator, id = 0): Promise<TouchPoint> {
  const { x, y, width, height } = await element.boundingBox();
  return { id, x: x + width / 2, y: y + height / 2 };
}
