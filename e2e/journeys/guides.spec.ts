import { expect, test } from '../support/fixtures.ts';
import { SAMPLE_PLACE_NAME, waitForOffer } from '../support/tripSteps.ts';

test('a chosen guide gets the first offer ahead of a nearer one', async ({ phone, server }) => {
  await phone.selectSetting('Location', 'granted');
  await phone.signInAsReturningExplorer();
  await phone.openTab('Guides');

  await phone.pressButton(/^Priya N\./);
  await phone.pressButton('Request this guide');
  await phone.fillField('Search places', SAMPLE_PLACE_NAME);
  await expect(phone.getText(/^Saved$/)).toBeHidden();
  await phone.pressButton(new RegExp(`^${SAMPLE_PLACE_NAME}`));
  await phone.pressButton('Request now');

  expect(await waitForOffer(server)).toMatchObject({ guideId: 'priya-n' });
});

test('a favorite appears in Saved after a restart', async ({ page, phone, server }) => {
  await phone.selectSetting('Location', 'granted');
  const { token } = await phone.signInAsNewExplorer({ hasCard: false });
  await phone.openTab('Guides');

  await phone.pressButton('Add Maya R. to favorites');
  await expect
    .poll(() => server.request('GET', '/favorites', { token }))
    .toMatchObject({ totalCount: 1 });
  await phone.restartApp();
  await phone.openTab('Saved');
  await page.getByRole('radio', { name: 'Guides' }).click();

  await expect(phone.getButton('Remove Maya R. from favorites')).toBeVisible();
});
