import type { Page } from '@playwright/test';

export async function toggleChip(page: Page, name: string) {
  await page.getByRole('checkbox', { name, exact: true }).click();
}

export async function typeSearch(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'Search places' }).fill(text);
}

export async function submitSearch(page: Page, text: string) {
  await typeSearch(page, text);
  await page.keyboard.press('Enter');
}

/** Opens the preview of the place called `name` from the map's search suggestions. */
export async function previewPlace(page: Page, name: string) {
  await typeSearch(page, name);
  await page.getByRole('button').getByText(name, { exact: true }).first().click();
}

export async function openPlaceDetail(page: Page, name: string) {
  await previewPlace(page, name);
  await page.getByRole('button', { name: 'Details' }).click();
}
