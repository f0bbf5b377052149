import type { Page } from '@playwright/test';
import { openPlaceDetail, submitSearch, toggleChip } from '../support/finderSteps.ts';
import { expect, test } from '../support/fixtures.ts';
import { stallRequests } from '../support/networkFaults.ts';

function getMarkers(page: Page) {
  return page.getByTestId('map-canvas').getByRole('button');
}

/** Scrolls through the virtualized list, and returns the text of every card. */
async function readAllCards(page: Page, cardCount: number) {
  const list = page.getByTestId('place-list');
  const cardTexts = new Set<string>();
  await list.hover();
  await expect(async () => {
    const texts = await list.getByRole('button', { name: / mi$/ }).allInnerTexts();
    texts.forEach((text) => cardTexts.add(text));
    await page.mouse.wheel(0, 400);
    expect(cardTexts.size).toBe(cardCount);
  }).toPass({ timeout: 60_000 });
  return [...cardTexts];
}

test('a fresh install has a clean map, help and nothing saved', async ({ page, phone }) => {
  await phone.signInAsNewExplorer({ hasCard: false });

  await expect(page.getByTestId('map-view')).toHaveAttribute('data-idle', 'true');
  await expect(getMarkers(page)).toHaveCount(0);

  await phone.pressButton('Map help');
  await expect(phone.getText('How the map works')).toBeVisible();
  await phone.pressButton('Got it');

  await phone.openTab('Saved');
  await expect(phone.getText('Nothing saved yet')).toBeVisible();
});

test('a land chip leaves the same places on the map and in the list', async ({ page, phone }) => {
  await phone.selectSetting('Location', 'granted');
  await phone.signInAsReturningExplorer();

  await toggleChip(page, 'National Forests');

  await expect(phone.getButton(/^Show list of \d+/)).toBeVisible();
  const labels = await getMarkers(page).evaluateAll((markers) =>
    markers.map((marker) => marker.ariaLabel),
  );
  const pinLabels = labels.filter((label) => !label.startsWith('Group of'));
  const mapPlaceCount = labels.reduce(
    (sum, label) => sum + Number(/^Group of (\d+)/.exec(label)?.[1] ?? 1),
    0,
  );
  expect(pinLabels).not.toEqual([]);
  expect(pinLabels.filter((label) => !label.endsWith('National Forest'))).toEqual([]);

  await phone.pressButton(`Show list of ${mapPlaceCount} places`);
  const cardTexts = await readAllCards(page, mapPlaceCount);
  expect(cardTexts.filter((text) => !text.includes('· National Forest'))).toEqual([]);
});

test('a BLM place shows its agency, authorization note and verified date', async ({
  page,
  phone,
}) => {
  await phone.signInAsReturningExplorer();

  await openPlaceDetail(page, 'Zapata Falls Trailhead');

  await expect(phone.getText('Bureau of Land Management')).toBeVisible();
  await expect(phone.getText('Guiding here may require authorization')).toBeVisible();
  await expect(phone.getText(/^Verified \w{3} \d+, \d{4}$/)).toBeVisible();
});

test('saved and seen places work after an offline restart', async ({ page, phone }) => {
  await phone.selectSetting('Location', 'granted');
  await phone.signInAsReturningExplorer();
  await submitSearch(page, 'star dune');
  await expect(phone.getButton(/^Star Dune,/)).toBeVisible();

  await phone.setOffline(true);
  await page.route('**/tiles/**', (route) => route.abort());
  await phone.restartApp();

  await expect(page.getByTestId('map-view')).toHaveAttribute('data-idle', 'true');
  await submitSearch(page, 'dune star');
  await phone.pressButton(/^Star Dune,/);
  await phone.pressButton('Details');
  await expect(phone.getText('National Park Service')).toBeVisible();
  await expect(phone.getButton('Request guide')).toBeDisabled();
  await expect(phone.getText('Requesting a guide needs a signal')).toBeVisible();
  await phone.pressButton('Back');

  await phone.openTab('Saved');
  await expect(phone.getText('5 saved places')).toBeVisible();
  await phone.pressButton('Show on map');
  await toggleChip(page, 'BLM land');
  await phone.pressButton('Show list of 1 place');
  await expect(phone.getText('Zapata Falls Trail')).toBeVisible();
});

test('a search that times out falls back to the saved places', async ({ page, phone }) => {
  await phone.signInAsReturningExplorer();
  await stallRequests(page, /^\/places/);

  await submitSearch(page, 'zapata');

  await expect(phone.getText('Weak signal')).toBeVisible();
  await expect(phone.getButton(/^Zapata Falls Trail,/)).toBeVisible();
});
