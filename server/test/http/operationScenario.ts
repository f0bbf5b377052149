import { randomUUID } from 'node:crypto';

import { createUniqueEmail, submitCardForm, TEST_PASSWORD } from '../support/accountFlows.js';
import { createGuideInput } from '../support/guideFixture.js';
import { createImage, postPhoto } from '../support/photoFixture.js';
import type { TestApp } from '../support/testApp.js';
import {
  createTripFixture,
  findPendingOffer,
  type ReachableStatus,
  type TripFixture,
} from '../support/tripFixture.js';
import type { Operation } from './operations.js';

type FieldValues = Record<string, unknown>;

/** The routes that cannot succeed while the trip is `matching`. */
const TRIP_STATUS_BY_PATH: Record<string, ReachableStatus> = {
  '/me': 'completed',
  '/ratings': 'completed',
  '/trips': 'completed',
  '/trips/{id}/end': 'in_progress',
  '/trips/{id}/tip': 'completed',
  '/partner/locations': 'guide_en_route',
  '/partner/trips/{id}/decline': 'accepted',
  '/partner/trips/{id}/messages': 'accepted',
  '/partner/trips/{id}/status': 'accepted',
};

/** Returns the `{id}` for `path`, and creates the resource if the trip fixture lacks it. */
async function resolveResourceId(app: TestApp, trip: TripFixture, path: string) {
  const { token } = trip.user;
  switch (path.split('/{id}')[0]) {
    case '/guides':
    case '/partner/guides':
      return trip.guide.id;
    case '/places':
      return trip.place.id;
    case '/partner/users':
      return trip.user.id;
    case '/partner/offers':
      return (await findPendingOffer(app, trip.id))?.id;
    case '/photos':
      return (await postPhoto(app, trip)).body.id;
    case '/partner/emergency-alerts':
      return (await app.request('POST', '/emergency', { token, body: {} })).body.id;
    case '/me/card-setups': {
      const { body: setup } = await app.request('POST', '/me/card-setups', { token });
      await submitCardForm(setup.formUrl);
      return setup.id;
    }
    default:
      return trip.id;
  }
}

/** A valid value for each field name in the API. A new required field needs an entry. */
async function createValidValues(app: TestApp, trip: TripFixture, path: string) {
  const now = app.clock.now().toISOString();
  const guide = createGuideInput({ id: trip.guide.id });
  return {
    ...guide,
    id: await resolveResourceId(app, trip, path),
    tripId: trip.id,
    guideId: guide.id,
    placeId: String(trip.place.id),
    code: path.startsWith('/auth') ? '123456' : guide.referralCode,
    password: TEST_PASSWORD,
    activity: 'hiking',
    key: 'hiking',
    label: 'Hiking',
    groupSize: 1,
    status: 'guide_en_route',
    stars: 5,
    amountCents: 1500,
    body: 'On my way',
    points: [{ guideId: guide.id, lat: guide.lat, lon: guide.lon, speedMps: 10, at: now }],
    createdAt: now,
    takenAt: now,
    file: new File([await createImage(8, 8).toBuffer()], 'photo.jpg'),
    variant: 'full',
    bbox: '-106,37,-105,38',
    zoom: 8,
    z: 8,
    x: 52,
    y: 99,
  };
}

function formatParameter(value: unknown) {
  return typeof value === 'string' ? value.toWellFormed() : String(JSON.stringify(value));
}

function buildRequest(operation: Operation, values: FieldValues) {
  const selectEntries = (location: string) =>
    operation.fields
      .filter((field) => field.in === location && values[field.name] !== undefined)
      .map(({ name }) => [name, values[name]] as const);

  const pathname = operation.path.replace(/{(\w+)}/g, (_match, name) =>
    encodeURIComponent(formatParameter(values[name])),
  );
  const query = new URLSearchParams();
  for (const [name, value] of selectEntries('query')) {
    [value].flat().forEach((item) => query.append(name, formatParameter(item)));
  }
  const path = `${pathname}?${query}`;

  if (operation.mediaType !== 'multipart/form-data') {
    return { path, body: operation.mediaType && Object.fromEntries(selectEntries('body')) };
  }
  const body = new FormData();
  for (const [name, value] of selectEntries('body')) {
    body.set(name, value instanceof File ? value : formatParameter(value));
  }
  return { path, body };
}

/** Creates a user with a trip, for whom `operation` can succeed. */
export async function createOperationScenario(app: TestApp, operation: Operation) {
  const trip = await createTripFixture(app, { status: TRIP_STATUS_BY_PATH[operation.path] });
  const validValues: FieldValues = await createValidValues(app, trip, operation.path);
  const isPartnerRoute = operation.securitySchemes.includes('partnerApiKey');
  const validToken = isPartnerRoute ? app.dependencies.partnerApiKey : trip.user.token;

  function buildScenarioRequest(overrides: FieldValues = {}) {
    const uniqueValues = { clientId: randomUUID(), email: createUniqueEmail() };
    return buildRequest(operation, { ...validValues, ...uniqueValues, ...overrides });
  }

  function sendRequest(token: string | undefined, overrides: FieldValues = {}) {
    const { path, body } = buildScenarioRequest(overrides);
    return app.request(operation.method, path, { token, body });
  }
  return { trip, validValues, validToken, validPath: buildScenarioRequest().path, sendRequest };
}
