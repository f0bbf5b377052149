import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions } from 'react-native';
import { createProblemResponse } from '../../test/fakes/createFakeNetwork';
import { enableFakeTimers } from '../../test/fakeTimers';
import { createGuideFixture } from '../../test/fixtures/guideFixture';
import { createPlaceFixture } from '../../test/fixtures/placeFixture';
import { createEstimateFixture, createTripFixture } from '../../test/fixtures/tripFixture';
import { createSessionFixture, createUserFixture } from '../../test/fixtures/userFixture';
import { fillField, pressButton, pressControl } from '../../test/interactions';
import { renderScreen } from '../../test/renderApp';
import { createTripRoutes, emitTripStatus } from '../../test/tripEvents';
import { ScreenFooter } from '../components/common/ScreenFooter';

const ESTIMATE_ROUTE = 'POST /trips/estimate';
const CREATE_ROUTE = 'POST /trips';
const TIER_2_GUIDE = createGuideFixture({
  id: 'elena',
  name: 'Elena V.',
  tier: 2,
  baseRateCents: 8500,
});

enableFakeTimers('2027-01-09T16:05:00Z');

async function renderRequest({ params = {}, routes = {}, user = {}, estimate = {} } = {}) {
  const services = await renderScreen('RequestTrip', {
    params: { placeId: '1', ...params },
    session: createSessionFixture({ user: createUserFixture(user) }),
    routes: {
      'GET /places/1': createPlaceFixture(),
      'GET /guides/elena': TIER_2_GUIDE,
      [ESTIMATE_ROUTE]: () => createEstimateFixture(estimate),
      [CREATE_ROUTE]: () => createTripFixture({ status: 'matching' }),
      ...routes,
    },
  });
  await screen.findByText('Group size');
  return services;
}

async function submitRequest({ network }, label = 'Request now') {
  await screen.findByRole('button', { name: label, disabled: false });
  await pressButton(label);
  await screen.findByText(/^Searching within/);
  return network.listRequests(CREATE_ROUTE).at(-1).body;
}

async function pickStart(wallClockTime: string) {
  await pressControl('radio', 'Schedule');
  await pressButton(/^Start/);
  await act(async () => fireEvent(screen.getByTestId('dateTimePicker'), 'confirm', wallClockTime));
}

const getSubmitButton = () => screen.getByRole('button', { name: 'Request now' });
const rejectRequest = () => Promise.reject(new TypeError('Network request failed'));

it('shows the authorization note, the price range and the number of guides', async () => {
  await renderRequest();

  expect(await screen.findByText('$90 – $120')).toBeOnTheScreen();
  expect(screen.getByText(/4 guides qualify/)).toBeOnTheScreen();
  expect(screen.getByText('Guiding here may require authorization')).toBeOnTheScreen();
});

it('disables the request until the first estimate has answered', async () => {
  await renderRequest({ routes: { [ESTIMATE_ROUTE]: () => new Promise(() => {}) } });

  expect(getSubmitButton()).toBeDisabled();
});

it('sends every field and opens the new trip', async () => {
  const favorites = { items: [createGuideFixture({ isFavorite: true })], nextCursor: null };
  const services = await renderRequest({ routes: { 'GET /favorites': favorites } });
  await screen.findByText('$90 – $120');

  await pressControl('radio', 'Camping');
  await pressButton('Increase group size');
  await pressButton(/^Your guide/);
  await pressControl('radio', /Maya R/);
  await pressControl('switch', 'Include higher-tier guides');
  await pressButton('Increase maximum rate');
  await fillField('Notes for your guide', 'We have a dog.');

  expect(await submitRequest(services)).toMatchObject({
    placeId: '1',
    activity: 'camping',
    groupSize: 2,
    scheduledFor: null,
    requestedGuideId: 'maya-r',
    acceptHigherTier: true,
    maxRateCents: 8000,
    notes: 'We have a dog.',
  });
});

it('estimates again for a changed duration', async () => {
  const { network } = await renderRequest({ params: { durationMinutes: 198 } });

  await pressButton('Increase duration');

  const listDurations = () =>
    network.listRequests(ESTIMATE_ROUTE).map(({ body }) => body.durationMinutes);
  await waitFor(() => expect(listDurations()).toEqual([210, 240]));
});

it('repeats the clientId when the explorer retries', async () => {
  const { network } = await renderRequest({ routes: { [CREATE_ROUTE]: rejectRequest } });

  await waitFor(() => expect(getSubmitButton()).toBeEnabled());
  await pressButton('Request now');
  await pressButton('Retry');

  await waitFor(() => expect(network.listRequests(CREATE_ROUTE)).toHaveLength(2));
  const [first, second] = network.listRequests(CREATE_ROUTE);
  expect(second.body.clientId).toBe(first.body.clientId);
});

it('opens the trip when its response is lost but its frame arrives', async () => {
  const services = await renderRequest({ routes: { [CREATE_ROUTE]: rejectRequest } });
  await waitFor(() => expect(getSubmitButton()).toBeEnabled());
  await pressButton('Request now');
  await screen.findByText(/couldn’t reach Trailhail/);
  const { clientId } = services.network.listRequests(CREATE_ROUTE)[0].body;

  await emitTripStatus(services, createTripFixture({ status: 'matching', clientId }));

  expect(await screen.findByText(/^Searching within/)).toBeOnTheScreen();
});

async function renderFooter({ fontScale }) {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
  await renderRequest();
  await screen.findByText(/^Estimate for/);
  return within(screen.UNSAFE_getByType(ScreenFooter));
}

it('keeps the estimate out of the footer at a large text size', async () => {
  const footer = await renderFooter({ fontScale: 2 });

  expect(footer.queryByText(/^Estimate for/)).toBeNull();
});

it('keeps the estimate out of the footer while the keyboard is open', async () => {
  const footer = await renderFooter({ fontScale: 1 });
  const keyboardEvent = { endCoordinates: { screenY: 308, height: 260 } };

  act(() => DeviceEventEmitter.emit('keyboardDidShow', keyboardEvent));
  expect(footer.queryByText(/^Estimate for/)).toBeNull();

  act(() => DeviceEventEmitter.emit('keyboardDidHide', keyboardEvent));
  expect(footer.getByText(/^Estimate for/)).toBeOnTheScreen();
});

it('asks before discarding typed notes', async () => {
  await renderRequest();
  await fillField('Notes for your guide', 'We have a dog.');

  await pressButton('Back');

  expect(await screen.findByText('Discard what you typed?')).toBeOnTheScreen();
});

describe('scheduling', () => {
  it('reads the picked time in the time zone of the place', async () => {
    const services = await renderRequest();

    await pickStart('2027-01-10T06:00');

    const { scheduledFor } = await submitRequest(services, 'Schedule trip');
    expect(scheduledFor).toBe('2027-01-10T13:00:00.000Z');
  });

  it('limits the start to 72 hours after the server time', async () => {
    const services = await renderRequest({ estimate: { serverTime: '2027-01-08T16:05:00.000Z' } });
    await screen.findByText('$90 – $120');

    await pickStart('2027-01-11T10:00');

    expect(screen.getByText(/up to 72 hours ahead/)).toBeOnTheScreen();
    const { scheduledFor } = await submitRequest(services, 'Schedule trip');
    expect(scheduledFor).toBe('2027-01-11T16:00:00.000Z');
  });

  it.each([
    ['2027-01-09T16:30:00Z', 'Now'],
    ['2027-01-09T20:00:00Z', 'Schedule'],
  ])('opens a suggested start of %s as %s', async (scheduledFor, name) => {
    await renderRequest({ params: { scheduledFor } });

    expect(screen.getByRole('radio', { name })).toBeChecked();
  });
});

describe('preferred guides', () => {
  it('blocks an unknown referral code until it is cleared', async () => {
    await renderRequest();

    await fillField('Referral code', 'NOPE');
    await screen.findByText('Code not found');
    expect(getSubmitButton()).toBeDisabled();

    await pressButton('Clear the referral code');
    expect(getSubmitButton()).toBeEnabled();
  });

  it('warns of an ineligible referral guide and allows the request', async () => {
    const referralGuide = {
      guide: TIER_2_GUIDE,
      isEligible: false,
      ineligibilityReason: 'too_far',
    };
    const respond = ({ body }) => createEstimateFixture(body.referralCode ? { referralGuide } : {});
    await renderRequest({ routes: { [ESTIMATE_ROUTE]: respond } });

    await fillField('Referral code', ' elena38 ');

    expect(await screen.findByText(/Elena is too far/)).toBeOnTheScreen();
    expect(getSubmitButton()).toBeEnabled();
  });

  it('offers to include a chosen guide of a higher tier at that guide’s rate', async () => {
    const requestedGuide = {
      guide: TIER_2_GUIDE,
      isEligible: false,
      ineligibilityReason: 'higher_tier',
    };
    const params = { requestedGuideId: 'elena' };
    const services = await renderRequest({ params, estimate: { requestedGuide } });

    await pressButton('Include');

    expect(await submitRequest(services)).toMatchObject({ ...params, maxRateCents: 8500 });
  });

  it('has no higher-tier toggle for a tier 3 explorer', async () => {
    await renderRequest({ user: { tier: 3 } });

    expect(screen.queryByRole('switch')).not.toBeOnTheScreen();
  });
});

describe('blocked requests', () => {
  it('leads an explorer without a card to Add Card', async () => {
    await renderRequest({ user: { cardLast4: null } });

    await pressButton('Add a card to request');

    expect(await screen.findByRole('heading', { name: 'Add a card' })).toBeOnTheScreen();
  });

  it('leads an explorer with a failed charge to replacing the card', async () => {
    await renderRequest({ user: { isPaymentBlocked: true } });

    await pressButton('Update card');

    expect(await screen.findByRole('heading', { name: 'Replace card' })).toBeOnTheScreen();
  });

  it('refuses a request from abroad', async () => {
    const problem = { code: 'outside_service_area', userMessage: 'Not available in this area' };
    await renderRequest({ routes: { [ESTIMATE_ROUTE]: createProblemResponse(422, problem) } });

    expect(await screen.findByText('Not available in this area')).toBeOnTheScreen();
    expect(getSubmitButton()).toBeDisabled();
  });

  it('says why a request is disabled offline', async () => {
    const { network } = await renderRequest();

    await act(async () => network.setOnline(false));

    expect(screen.getByText(/Requesting a guide needs a signal/)).toBeOnTheScreen();
    expect(getSubmitButton()).toBeDisabled();
  });

  it('allows only scheduling during an active trip', async () => {
    await renderRequest({ routes: createTripRoutes(createTripFixture()) });
    await waitFor(() => expect(getSubmitButton()).toBeDisabled());

    await pressControl('radio', 'Schedule');

    expect(screen.getByRole('button', { name: 'Schedule trip' })).toBeEnabled();
  });
});
