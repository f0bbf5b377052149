import { openPlaceDetail } from '../support/finderSteps.ts';
import { expect, test } from '../support/fixtures.ts';

test('hike planner', async ({ page, phone, screens }) => {
  async function pickStartTomorrow(time: string) {
    const date = new Date(Date.now() + 24 * 3600_000).toISOString().slice(0, 10);
    await phone.pressButton(/^Start/);
    await page.getByLabel('Date and time').fill(`${date}T${time}`);
    await phone.pressButton('Confirm');
  }

  await phone.signInAsReturningExplorer();
  await openPlaceDetail(page, 'Mosca Pass Trail');
  await phone.pressButton('Plan hike');
  await pickStartTomorrow('09:00');
  await expect(phone.getText('before sunset')).toBeVisible();
  await screens.captureVariants('hike-planner');

  await phone.setOffline(true);
  await pickStartTomorrow('15:00');
  await screens.captureState('hike-planner-offline');
});

test('hike planner without a mileage', async ({ page, phone, screens }) => {
  await phone.signInAsReturningExplorer();
  await openPlaceDetail(page, 'Zapata Falls Trailhead');
  await phone.pressButton('Plan hike');
  await screens.captureState('hike-planner-empty');
});
