import { anItem } from '@/test/support/records';
import { button, capture, captureBox, expect, group, openApp, openTab, screen, test } from './support/app';

const THREE_TASKS = 'Call vendor Tue 3pm; book train Fri; dentist Mar 12 9:30am';

const justAdded = (page) => screen(page).getByRole('button', { name: /just added$/ });

test('check 1: a first open shows the box, with no sign-in, prompt or request', async ({ page, baseURL }) => {
  const interruptions = [];
  page.on('dialog', (dialog) => interruptions.push(dialog.message()));
  page.on('request', (request) => request.url().startsWith(baseURL) || interruptions.push(request.url()));
  await openApp(page);
  await expect(captureBox(page)).toBeFocused();
  await expect(page.getByRole('textbox')).toHaveCount(1);
  await expect(page.getByRole('tab')).toHaveCount(0);
  await expect(page.getByText(/sign in/i)).toHaveCount(0);
  await button(page, 'Try an example').click();
  await expect(group(page, 'Swimming')).toContainText('goggles');
  expect(interruptions).toEqual([]);
});

test('check 2: three tasks in a line become three items on the timeline', async ({ page }) => {
  await openApp(page);
  await capture(page, THREE_TASKS);
  await expect(justAdded(page)).toHaveCount(3);
  await expect(group(page, 'Tomorrow')).toContainText(/Book train\s*Not yet scheduled/);
  await expect(group(page, 'Tuesday 12 January')).toContainText(/15:00\s*Call vendor/);
  await expect(group(page, 'Friday 12 March')).toContainText(/09:30\s*Dentist/);

  await openTab(page, 'Timeline');
  await button(page, 'Next day').click();
  await expect(group(page, 'Not yet scheduled')).toContainText('Book train');
  for (let turn = 0; turn < 4; turn += 1) await button(page, 'Next day').click();
  await expect(screen(page).getByRole('button', { name: /^Call vendor/ })).toContainText('15:00–16:00');
});

test('check 3: Undo removes the items and puts the text back', async ({ page }) => {
  await openApp(page);
  await capture(page, THREE_TASKS);
  await button(page, 'Undo').click();
  await expect(captureBox(page)).toHaveValue(THREE_TASKS);
  await openTab(page, 'Today');
  await expect(button(page, 'Write or paste')).toBeVisible();
  await expect(screen(page)).not.toContainText(/vendor|train|dentist/i);
});

test('changes to the preview survive more typing and a restart', async ({ page }) => {
  await openApp(page);
  await captureBox(page).fill(THREE_TASKS);
  await page.getByRole('checkbox', { name: 'Include Book train' }).click();
  await page.getByRole('button', { name: /^Call vendor/ }).click();
  await button(page, 'Edit details').click();
  await page.getByLabel('Title').fill('Call the printer');
  await page.getByLabel('Start time').fill('16:15');
  await button(page, 'Done').click();
  await captureBox(page).press('Control+End');
  await captureBox(page).pressSequentially('; buy milk');
  await page.reload();
  await expect(captureBox(page)).toHaveValue(`${THREE_TASKS}; buy milk`);
  await button(page, 'Add to plan').click();
  await expect(justAdded(page)).toHaveText([/Buy milk/, /Call the printer/, /Dentist/]);
  await expect(group(page, 'Tuesday 12 January')).toContainText('16:15');
});

test('a doubt’s other reading and a leftover each take one tap', async ({ page }) => {
  await openApp(page);
  await captureBox(page).fill('Hi Jo,\n\nThe book fair is next Friday at 2pm. Thanks for the lovely flowers.');
  await expect(button(page, '1 item 1 to check')).toBeVisible();
  await button(page, 'Make it Fri 8 Jan').click();
  await expect(group(page, 'Checked')).toContainText(/book fair.*Fri 8 Jan/i);
  await page.getByRole('button', { name: /lines? not used$/ }).click();
  await page.getByRole('button', { name: /^Make an item of: Thanks/ }).click();
  await expect(group(page, 'New')).toContainText('flowers');
});

test('a capture can be undone after a restart', async ({ page, context }) => {
  await openApp(page);
  await capture(page, THREE_TASKS);
  await expect(justAdded(page)).toHaveCount(3);
  await page.close();
  const reopened = await context.newPage();
  await reopened.goto('/');
  await expect(reopened.getByRole('tab', { name: 'Today', selected: true })).toBeVisible();
  await openTab(reopened, 'Capture');
  await button(reopened, 'Undo this capture').click();
  await expect(captureBox(reopened)).toHaveValue(THREE_TASKS);
  await expect(screen(reopened).getByText('Fits')).toHaveCount(2);
});

test('a long paste folds away, six rows show, and the main button stays above a keyboard', async ({ page }) => {
  const text = Array.from({ length: 23 }, (_, n) => `${n + 1} February 4pm: Class ${n + 1} assembly`).join('\n');
  await openApp(page, { stored: {} });
  await openTab(page, 'Capture');
  await captureBox(page).fill(`${text}\nBook fair next Friday at 2pm`);
  const rows = screen(page).getByRole('checkbox');
  await expect(rows.first()).toHaveAccessibleName('Include Book fair');
  await expect(rows.nth(5)).toBeInViewport({ ratio: 1 });
  await expect(captureBox(page)).not.toBeFocused();

  await captureBox(page).click();
  await page.setViewportSize({ width: 390, height: 480 });
  await expect(button(page, 'Fold the text away')).toBeVisible();
  await expect(button(page, 'Add to plan')).toBeInViewport({ ratio: 1 });
});

test('Undo follows the user across tabs for 30 seconds', async ({ page }) => {
  await openApp(page);
  await capture(page, 'Buy milk');
  await openTab(page, 'Settings');
  await expect(button(page, 'Undo')).toBeVisible();
  await page.clock.fastForward(30_000);
  await expect(button(page, 'Undo')).toBeHidden();
});

test('a double tap adds once, and its second half does not reach Undo', async ({ page }) => {
  await openApp(page, { stored: {} });
  await openTab(page, 'Capture');
  await captureBox(page).fill('Buy milk');
  await expect(group(page, 'Buy milk')).toBeVisible();
  const { width } = await button(page, 'Add to plan').boundingBox();
  await button(page, 'Add to plan').dblclick({ position: { x: width - 36, y: 22 }, delay: 40 });
  await expect(justAdded(page)).toHaveCount(1);
});

test('the preview marks what is planned already and what conflicts', async ({ page }) => {
  await openApp(page, { stored: { items: [anItem('Call vendor', '2027-01-12 15:00')] } });
  await openTab(page, 'Capture');
  await capture(page, 'Call vendor Tue 3pm\nPiano Tue 3:30pm');
  await expect(page.getByRole('dialog')).toContainText('Call vendor, Tue 12 Jan, 15:00–16:00');
  await button(page, 'Back').click();
  await expect(group(page, 'Call vendor')).toContainText('Already in your plan');
  await expect(group(page, 'Piano')).toContainText('Conflicts with Call vendor');
  await button(page, 'Add to plan').click();
  await button(page, 'Save anyway').click();
  await expect(justAdded(page)).toHaveText([/Piano/]);
});

test('Paste takes the clipboard, and a cleared box can be brought back', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openApp(page);
  await page.evaluate(() => navigator.clipboard.writeText('Vet Friday 9am'));
  await button(page, 'Paste').click();
  await expect(group(page, 'Vet')).toContainText('09:00–10:00');
  await button(page, 'Clear').click();
  await expect(captureBox(page)).toHaveValue('');
  await button(page, 'Undo').click();
  await expect(captureBox(page)).toHaveValue('Vet Friday 9am');
});

test('a text past the limit is refused by name, and kept', async ({ page }) => {
  const text = 'word '.repeat(20_001);
  await openApp(page);
  await captureBox(page).fill(text);
  await expect(page.getByRole('alert')).toContainText('100,000 characters');
  await expect(button(page, 'Add to plan')).toBeDisabled();
  await expect(captureBox(page)).toHaveValue(text);
});

test('two browser tabs see and keep each other’s items', async ({ page, context }) => {
  await openApp(page, { stored: {} });
  const other = await context.newPage();
  await other.goto('/');
  for (const [tab, text] of [
    [other, 'Buy stamps'],
    [page, 'Buy milk'],
  ]) {
    await openTab(tab, 'Capture');
    await capture(tab, text);
  }
  await expect(group(other, 'Not yet scheduled').getByRole('checkbox')).toHaveCount(2);
  await page.clock.fastForward(5000);
  await page.reload();
  await expect(group(page, 'Not yet scheduled').getByRole('checkbox')).toHaveCount(2);
});

test('a damaged piece is reported, and a full disk keeps the text', async ({ page }) => {
  await openApp(page, {
    stored: { items: [anItem('Dentist', '2027-01-12 15:00'), anItem('Piano', '2027-01-13 15:00')] },
  });
  await page.evaluate(() => {
    const key = Object.keys(localStorage).find((name) => name.includes('/week/'));
    localStorage.setItem(key, localStorage.getItem(key).slice(0, -50));
  });
  await page.reload();
  await expect(page.getByRole('alert')).toContainText('damaged and has been set aside');
  await expect(group(page, 'Tuesday 12 January')).toContainText('Dentist');

  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('full', 'QuotaExceededError');
    };
  });
  await openTab(page, 'Capture');
  await capture(page, 'Buy milk');
  await expect(page.getByText('Couldn’t save')).toBeVisible();
  await expect(captureBox(page)).toHaveValue('Buy milk');
});
