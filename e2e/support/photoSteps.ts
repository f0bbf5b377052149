import { expect } from '@playwright/test';
import type { Phone } from './Phone.ts';
import type { TestServer } from './TestServer.ts';
import { advanceTrip, createTrip, openTripBanner } from './tripSteps.ts';

/** Signs in a new explorer and opens their trip, which is in progress. */
export async function openTripInProgress(phone: Phone, server: TestServer, tripFields = {}) {
  const { token } = await phone.signInAsNewExplorer();
  const trip = await createTrip(server, token, tripFields);
  await advanceTrip(server, trip.id, 'in_progress');
  await openTripBanner(phone);
  return { token, trip };
}

/** Navigates from the first screen to the gallery of the active trip. */
export async function reopenGallery(phone: Phone) {
  await openTripBanner(phone);
  await phone.pressButton('Camera');
  await phone.pressButton('Trip photos');
}

export async function takePhoto(phone: Phone) {
  await phone.pressButton('Take photo');
  await expect(phone.getButton('Save to trip')).toBeVisible();
}

export async function takeAndSavePhoto(phone: Phone) {
  await takePhoto(phone);
  await phone.pressButton('Save to trip');
}
