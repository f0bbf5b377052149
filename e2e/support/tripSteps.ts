import { expect, type Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { openPlaceDetail } from './finderSteps.ts';
import type { Phone } from './Phone.ts';
import type { TestServer } from './TestServer.ts';

export const SAMPLE_PLACE_NAME = 'Zapata Falls Trailhead';

const GUIDE_STATUSES = ['accepted', 'guide_en_route', 'arrived', 'in_progress', 'completed'];

async function findPlace(server: TestServer, token: string, name = SAMPLE_PLACE_NAME) {
  const query = new URLSearchParams({ query: name });
  const { items } = await server.request('GET', `/places?${query}`, { token });
  return items.find((place) => place.name === name);
}

/** Requests a trip through the API. By default Maya R., at $60 an hour, gets the first offer. */
export async function createTrip(
  server: TestServer,
  token: string,
  { placeName = SAMPLE_PLACE_NAME, ...fields } = {},
) {
  const place = await findPlace(server, token, placeName);
  const body = {
    clientId: randomUUID(),
    placeId: place.id,
    activity: place.activities[0],
    groupSize: 1,
    ...fields,
  };
  return server.request('POST', '/trips', { token, body });
}

export function fetchTrip(server: TestServer, token: string, tripId: string) {
  return server.request('GET', `/trips/${tripId}`, { token });
}

export async function listOffers(server: TestServer) {
  return (await server.requestAsPartner('GET', '/offers')).items;
}

export async function waitForOffer(server: TestServer) {
  await expect.poll(() => listOffers(server)).toHaveLength(1);
  return (await listOffers(server))[0];
}

/** Acts as the guide: accepts the pending offer if necessary, and reports each status in turn. */
export async function advanceTrip(server: TestServer, tripId: string, targetStatus: string) {
  const trip = await server.requestAsPartner('GET', `/trips/${tripId}`);
  const remainingStatuses = GUIDE_STATUSES.slice(
    GUIDE_STATUSES.indexOf(trip.status) + 1,
    GUIDE_STATUSES.indexOf(targetStatus) + 1,
  );
  for (const status of remainingStatuses) {
    if (status === 'accepted') {
      await server.requestAsPartner('POST', `/offers/${(await waitForOffer(server)).id}/accept`);
    } else {
      await server.requestAsPartner('POST', `/trips/${tripId}/status`, { status });
    }
  }
}

export async function sendGuidePoint(server: TestServer, { guideId = 'maya-r', ...point }) {
  const at = await server.advanceClock(0);
  await server.requestAsPartner('POST', '/locations', {
    points: [{ guideId, speedMps: 15, at, ...point }],
  });
}

/** Returns the amounts that the card processor has captured for the trip. */
export async function listCapturedCents(server: TestServer, tripId: string) {
  const { items } = await server.request('GET', `/dev/charges?tripId=${tripId}`);
  return items.map((capture) => capture.amountCents);
}

/** Opens the active or just ended trip from the banner above the tab bar. */
export async function openTripBanner(phone: Phone) {
  await phone.pressButton(/^Open trip/);
}

/** Signs in a new explorer, brings a trip to `status` through the API, and opens it in the app. */
export async function openNewTrip(server: TestServer, phone: Phone, status: string, fields = {}) {
  const { token } = await phone.signInAsNewExplorer();
  const trip = await createTrip(server, token, fields);
  await advanceTrip(server, trip.id, status);
  await openTripBanner(phone);
  return { token, trip };
}

/** Moves the server's clock, and reconnects the app so that it need not wait for a heartbeat. */
export async function advanceServerTime(server: TestServer, phone: Phone, advanceMs: number) {
  const now = await server.advanceClock(advanceMs);
  await phone.setOffline(true);
  await phone.setOffline(false);
  return now;
}

export async function openRequestForm(page: Page, phone: Phone, placeName = SAMPLE_PLACE_NAME) {
  await openPlaceDetail(page, placeName);
  await phone.pressButton('Request guide');
}
