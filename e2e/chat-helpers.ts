import { fill, tap } from './fixtures';

export const field = (page) => page.getByRole('textbox', { name: 'Message', exact: true });

/** The rows of the open chat that hold this text. */
export const bubble = (page, text) => page.getByTestId(/^(message|queued)-/).filter({ hasText: text, visible: true });

export const ticksOf = (page, text, name) => bubble(page, text).getByRole('img', { name, exact: true });

export const listRow = (page, title) => page.getByTestId('chat-row').filter({ hasText: title, visible: true });

export async function write(page, text) {
  await fill(page, 'Message', text);
  await page.getByRole('button', { name: 'Send', exact: true }).tap();
}

export async function chooseFromMenu(page, row, action) {
  await row.getByRole('button', { name: /Options$/ }).click();
  await tap(page.getByRole('dialog'), action);
}

/** A real finger: down, along the points, and up once `beforeLifting` has passed. */
export async function touch(page, points, beforeLifting) {
  const browser = await page.context().newCDPSession(page);
  for (const [index, point] of points.entries())
    await browser.send('Input.dispatchTouchEvent', { type: index ? 'touchMove' : 'touchStart', touchPoints: [point] });
  await beforeLifting?.();
  await browser.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

const restBeforeLiftingMs = 200;

/** Across the middle of an element, by `distance` to the right. */
export async function swipe(page, locator, distance) {
  const { x, y, width, height } = await locator.boundingBox();
  const startX = x + width / 2 - distance / 2;
  await touch(
    page,
    Array.from({ length: 9 }, (_, step) => ({ x: startX + (distance * step) / 8, y: y + height / 2 })),
    // A finger that lifts while moving starts a fling, and Chromium spends the next tap on stopping it.
    () => page.waitForTimeout(restBeforeLiftingMs),
  );
}
