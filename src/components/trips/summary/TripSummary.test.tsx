import { act, screen, waitFor } from '@testing-library/react-native';
import { enableFakeTimers } from '../../../../test/fakeTimers';
import { createInstant, createTripFixture } from '../../../../test/fixtures/tripFixture';
import { fillField, pressButton, pressControl } from '../../../../test/interactions';
import { renderTrip } from '../../../../test/renderTrip';
import { createTripRoutes, emitTripStatus } from '../../../../test/tripEvents';

const RATING_ROUTE = 'POST /ratings';
const TIP_ROUTE = 'POST /trips/trip-1/tip';

enableFakeTimers();

const createUpdatedTrip = (overrides) =>
  createTripFixture({ status: 'completed', version: 20, ...overrides });
const rejectRequest = () => Promise.reject(new TypeError('Network request failed'));
const listBodies = (network, route) => network.listRequests(route).map(({ body }) => body);

function renderSummary(tripOverrides = {}, routes = {}) {
  return renderTrip(
    { status: 'completed', ...tripOverrides },
    {
      routes: {
        [RATING_ROUTE]: ({ body }) => body,
        [TIP_ROUTE]: ({ body }) =>
          createUpdatedTrip({ tipStatus: 'succeeded', tipCents: body.amountCents }),
        ...routes,
      },
    },
  );
}

describe('receipt', () => {
  it('itemizes the fare and names the charged card', async () => {
    const fareBreakdown = {
      billedHours: 1.25,
      baseCents: 7500,
      extraPersonCount: 1,
      groupSurchargePercent: 10,
      groupSurchargeCents: 750,
    };
    await renderSummary({ fareBreakdown, fareCents: 8250 });

    expect(screen.root).toHaveTextContent(
      /1 hr 10 min.*Paid1\.25 hr × \$60\.00\$75\.001 extra person \(10%\)\$7\.50Charged to Visa 4242\$82\.50/,
    );
  });

  it('polls a pending charge until it succeeds', async () => {
    const { network } = await renderSummary({ chargeStatus: 'pending' });
    expect(screen.getByText('Processing')).toBeOnTheScreen();

    Object.assign(network.routes, createTripRoutes(createUpdatedTrip()));

    expect(await screen.findByText('Paid')).toBeOnTheScreen();
  });

  it('shows the processor’s message for a failed charge and leads to the card', async () => {
    await renderSummary({ chargeStatus: 'failed', declineMessage: 'Insufficient funds.' });
    expect(screen.getByText('Insufficient funds.')).toBeOnTheScreen();

    await pressButton('Update card');

    expect(await screen.findByRole('heading', { name: 'Replace card' })).toBeOnTheScreen();
  });

  it('explains a cancellation that the explorer did not ask for', async () => {
    await renderTrip({ status: 'cancelled', cancelReason: 'arrival_expired' });

    expect(screen.getByText(/didn’t start within an hour/)).toBeOnTheScreen();
    expect(screen.getByText('No charge')).toBeOnTheScreen();
  });
});

describe('rating and tip', () => {
  it('submits the stars, the comment and a preset tip', async () => {
    const { network } = await renderSummary();

    await pressControl('radio', '5 stars');
    await fillField('Comment', 'Great pace.');
    await pressControl('radio', /^20%/);
    await pressButton('Submit and tip $15.00');

    await screen.findByText('Tip, charged separately');
    expect(listBodies(network, RATING_ROUTE)).toEqual([
      { tripId: 'trip-1', stars: 5, comment: 'Great pace.' },
    ]);
    expect(listBodies(network, TIP_ROUTE)).toMatchObject([{ amountCents: 1500 }]);
  });

  it('submits a custom tip without a rating', async () => {
    const { network } = await renderSummary();

    await pressControl('radio', /^Other/);
    await fillField('Tip in dollars', '12.5');
    await pressButton('Tip $12.50');

    await screen.findByText('Tip, charged separately');
    expect(listBodies(network, RATING_ROUTE)).toEqual([]);
  });

  it('refuses a custom tip above $500', async () => {
    const { network } = await renderSummary();

    await pressControl('radio', /^Other/);
    await fillField('Tip in dollars', '500.01');
    await pressButton('Tip');

    expect(await screen.findByText('Enter an amount from $1 to $500.')).toBeOnTheScreen();
    expect(listBodies(network, TIP_ROUTE)).toEqual([]);
  });

  it('sends no tip after "No tip"', async () => {
    const { network } = await renderSummary();
    await pressControl('radio', '4 stars');
    await pressControl('radio', /^Other/);

    await pressButton('No tip');
    await pressButton('Submit rating');

    await screen.findByText('Thanks for rating Maya');
    expect(listBodies(network, TIP_ROUTE)).toEqual([]);
  });

  it('keeps the rating and repeats the clientId when the tip gets no response', async () => {
    const { network } = await renderSummary({}, { [TIP_ROUTE]: rejectRequest });
    await pressControl('radio', '5 stars');
    await pressControl('radio', /^20%/);

    await pressButton('Submit and tip $15.00');
    await pressButton('Retry');

    await waitFor(() => expect(listBodies(network, TIP_ROUTE)).toHaveLength(2));
    const [firstTip, secondTip] = listBodies(network, TIP_ROUTE);
    expect(secondTip).toEqual(firstTip);
    expect(listBodies(network, RATING_ROUTE)).toHaveLength(1);
  });

  it('uses a new clientId after a declined tip', async () => {
    const declineTip = () => createUpdatedTrip({ tipStatus: 'failed' });
    const { network } = await renderSummary({}, { [TIP_ROUTE]: declineTip });
    await pressControl('radio', /^20%/);
    await pressButton('Tip $15.00');
    await screen.findByText('Your tip didn’t go through');

    await pressButton('Tip $15.00');

    await waitFor(() => expect(listBodies(network, TIP_ROUTE)).toHaveLength(2));
    const [firstTip, secondTip] = listBodies(network, TIP_ROUTE);
    expect(secondTip.clientId).not.toBe(firstTip.clientId);
  });

  it('uses a new clientId after a declined tip whose response was lost', async () => {
    const services = await renderSummary({}, { [TIP_ROUTE]: rejectRequest });
    await pressControl('radio', /^20%/);
    await pressButton('Tip $15.00');
    await screen.findByText(/We couldn’t reach/);
    await emitTripStatus(services, createUpdatedTrip({ tipStatus: 'failed' }));
    await screen.findByText('Your tip didn’t go through');

    await pressButton('Tip $15.00');

    await waitFor(() => expect(listBodies(services.network, TIP_ROUTE)).toHaveLength(2));
    const [firstTip, secondTip] = listBodies(services.network, TIP_ROUTE);
    expect(secondTip.clientId).not.toBe(firstTip.clientId);
  });

  it('closes tipping after the deadline but still takes a rating', async () => {
    await renderSummary({ tipDeadlineAt: createInstant(-1) });

    expect(screen.getByText('Tipping closes 48 hours after a trip.')).toBeOnTheScreen();
    expect(screen.queryByText('Add a tip')).not.toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: '5 stars' })).toBeOnTheScreen();
  });

  it('says why submitting is disabled offline', async () => {
    const { network } = await renderSummary();
    await pressControl('radio', '5 stars');

    await act(async () => network.setOnline(false));

    expect(screen.getByRole('button', { name: 'Submit rating' })).toBeDisabled();
    expect(screen.getByText(/Ratings and tips need a signal/)).toBeOnTheScreen();
  });
});
