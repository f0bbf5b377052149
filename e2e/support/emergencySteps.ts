import type { Page } from '@playwright/test';

export async function startSosHold(page: Page) {
  await page.getByRole('button', { name: 'Hold to dial 911' }).hover();
  await page.mouse.down();
}

/** Holds until the dialer opens. */
export async function completeSosHold(page: Page) {
  await startSosHold(page);
  await page.getByRole('log').getByText('Dialer opened with 911').waitFor();
  await page.mouse.up();
}
