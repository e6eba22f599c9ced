import { source as axeSource } from 'axe-core';
import { DEFAULT_SETTINGS } from '@/core/model/records';
import { FAMILY_WEEK } from '@/test/support/family-week';
import { openAccountScreen } from './support/account';
import { button, captureBox, expect, group, openApp, openTab, screen, test } from './support/app';
import { signInWithCode } from './support/sign-in';
import { showView } from './support/timeline';

const MESSAGE =
  'Hi all, the museum trip is on Tuesday at 9am. Please bring a packed lunch. Can you come to the class assembly tomorrow at 9:30? Thanks!';

const LOOKS = [
  { name: 'phone', width: 390, height: 844, theme: 'light', textSize: 'regular' },
  { name: 'small-dark-largest', width: 320, height: 640, theme: 'dark', textSize: 'largest' },
  { name: 'tablet', width: 1024, height: 768, theme: 'light', textSize: 'regular' },
];

function seriousFaults(page) {
  return page.evaluate(`if (!window.axe) { ${axeSource} }
    axe.run({ resultTypes: ['violations'] }).then(({ violations }) =>
      violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .map(({ id, nodes }) => id + ': ' + nodes[0].html))`);
}

// Each run leaves a picture of every screen in .build/screens.
for (const { name, width, height, theme, textSize } of LOOKS) {
  test(`every screen passes an accessibility scan: ${name}`, async ({ page }) => {
    test.slow();
    const inspect = async (title, shown, scope = screen(page)) => {
      await expect(scope).toContainText(shown);
      expect.soft(await seriousFaults(page), title).toEqual([]);
      await page.screenshot({ path: `.build/screens/${name}/${title}.png` });
    };
    const follow = (link) => screen(page).getByRole('button', { name: link }).first().click();
    await page.setViewportSize({ width, height });
    await page.emulateMedia({ colorScheme: theme });

    await openApp(page);
    await inspect('first-open', 'Try an example');

    await openApp(page, { stored: { ...FAMILY_WEEK, settings: [{ ...DEFAULT_SETTINGS, updatedAt: 1, textSize }] } });
    await inspect('today', 'Budget review');
    await follow(/^Swimming lesson/);
    await inspect('editor', 'Edit item');
    await button(page, 'Close').click();

    await openTab(page, 'Capture');
    await captureBox(page).fill(MESSAGE);
    await expect(group(page, 'Preview')).toBeVisible();
    await inspect('capture', 'Conflicts with Dentist');

    await page.goto('/share?text=Team sync today 2pm');
    await inspect('inbox', 'Fits');
    await button(page, 'Close').click();

    await openTab(page, 'Timeline');
    await inspect('day', 'Budget review');
    for (const [view, shown] of [
      ['Week', /Jan/i],
      ['14 days', /Jan/i],
      ['Month', '31'],
    ]) {
      await showView(page, view);
      await inspect(view.toLowerCase().replace(' ', '-'), shown);
    }

    await follow('Search');
    await page.getByRole('searchbox').fill('goggles');
    await inspect('search', 'Swimming lesson');
    await button(page, 'Close').click();

    await openTab(page, 'Weekly');
    await inspect('weekly', '1/3');
    await openTab(page, 'Settings');
    await inspect('settings', 'Theme');
    await follow('Privacy policy');
    await inspect('privacy', 'Your plan lives on your device', page.getByRole('dialog'));
    await button(page, 'Done').click();
    await follow('Calendars');
    await inspect('calendars', 'Google');
    await button(page, 'Close').click();
    await follow('Sign in');
    await inspect('sign-in', 'Send code');
    await openAccountScreen(page, (await signInWithCode(page)).email);
    await inspect('account', 'Synced');
  });
}
