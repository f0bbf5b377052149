import { act, fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, enableFakeTimers } from '../../test/fakeTimers';
import { createPlaceFixture } from '../../test/fixtures/placeFixture';
import { fillField, pressButton, pressControl } from '../../test/interactions';
import { openScreen, renderScreen, restartApp } from '../../test/renderApp';
import { navigationRef } from '../lib/navigationRef';

enableFakeTimers('2027-01-09T09:00-07:00');

const params = { placeId: '1' };

async function renderPlanner(overrides = {}) {
  const routes = { 'GET /places/1': createPlaceFixture(overrides) };
  const services = await renderScreen('HikePlanner', { params, routes });
  await screen.findByText('Zapata Falls Trail');
  return services;
}

async function pickStart(wallClockTime) {
  await pressButton(/^Start/);
  fireEvent(screen.getByTestId('dateTimePicker'), 'confirm', wallClockTime);
}

it("shows the duration and the end time in the place's time zone", async () => {
  await renderPlanner();

  expect(screen.getByText('3 hr')).toBeOnTheScreen();
  expect(screen.getByText(/^Back at 12:00 PM/)).toBeOnTheScreen();
});

it('warns of an end after sunset and gives the latest start', async () => {
  await renderPlanner();

  await pickStart('2027-01-09T15:00');

  expect(screen.getByText(/You’d finish .* after sunset/)).toBeOnTheScreen();
  expect(screen.getByText(/Start by 2:01 PM/)).toBeOnTheScreen();
});

it('always warns during polar night', async () => {
  await renderPlanner({ lat: 71.29, lon: -156.79, timeZone: 'America/Anchorage' });

  expect(screen.getByText('The sun doesn’t rise here on this day.')).toBeOnTheScreen();
});

it('never warns during polar day', async () => {
  await renderPlanner({ lat: 71.29, lon: -156.79, timeZone: 'America/Anchorage' });

  await pickStart('2027-06-21T23:00');

  expect(screen.getByText('The sun doesn’t set here on this day.')).toBeOnTheScreen();
});

it('asks for an unknown mileage', async () => {
  await renderPlanner({ trailMiles: null, elevationGainFt: null });

  await fillField('Miles you’ll hike', '5');

  expect(screen.getByText('2 hr')).toBeOnTheScreen();
});

it('shows the remembered plan offline after a restart', async () => {
  const services = await renderPlanner();
  await pickStart('2027-01-10T08:00');
  await pressControl('radio', /Slow/);
  await advanceTime(5000);

  act(() => services.network.setOnline(false));
  await restartApp(services);
  await openScreen('HikePlanner', params);

  expect(await screen.findByText(/^Back at 11:30 AM/)).toBeOnTheScreen();
});

it('passes the start and duration to the request', async () => {
  await renderPlanner();
  await pickStart('2027-01-10T08:00');

  await pressButton('Request a guide for this hike');

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'RequestTrip',
    params: { scheduledFor: '2027-01-10T15:00:00.000Z', durationMinutes: 180 },
  });
});
