import { button, expect, openApp, openTab, screen } from './app';

export async function openTimeline(page, items, options = {}) {
  await openApp(page, { stored: { items }, ...options });
  await openTab(page, 'Timeline');
  await expect(screen(page).getByRole('img', { name: /^Now, / })).toBeInViewport();
}

export const showView = (page, name) => screen(page).getByRole('radio', { name, exact: true }).click();
export const block = (page, name) => button(screen(page), name);

/** Waits until the element is at rest. */
export async function centreOf(locator) {
  await locator.hover({ trial: true });
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

export async function mouseDrag(page, from, right, down) {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(from.x + right, from.y + down, { steps: 8 });
  await page.mouse.up();
}

/** Puts a finger on the screen. Playwright itself can only tap. */
export async function touch(page, from) {
  const devTools = await page.context().newCDPSession(page);
  const send = (type, ...touchPoints) => devTools.send('Input.dispatchTouchEvent', { type, touchPoints });
  await send('touchStart', from);
  return {
    async slide(right, down) {
      for (let step = 1; step <= 8; step += 1) {
        await send('touchMove', { x: from.x + (right * step) / 8, y: from.y + (down * step) / 8 });
      }
    },
    lift: () => send('touchEnd'),
  };
}
