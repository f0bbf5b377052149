import { previewPlace } from '../support/finderSteps.ts';
import { expect, test } from '../support/fixtures.ts';
import { SAMPLE_PLACE_NAME } from '../support/tripSteps.ts';

test.use({ hasSimulator: true });

test('a new explorer requests the simulated guide and is charged', async ({ page, phone }) => {
  await phone.signInAsNewExplorer();
  await previewPlace(page, SAMPLE_PLACE_NAME);
  await phone.pressButton('Request guide');
  await phone.pressButton('Request now');

  for (const headline of ['Maya is on the way', 'Maya has arrived', 'is under way']) {
    await expect(phone.getText(headline)).toBeVisible();
    await phone.pressControl('Next trip step');
  }

  await expect(phone.getText('Charged to Visa 4242')).toBeVisible();
});
