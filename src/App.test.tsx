import { advanceTime, enableFakeTimers } from '../test/fakeTimers';
import { createPositionFixture } from '../test/fixtures/userFixture';
import { renderApp, restartApp } from '../test/renderApp';
import { connectSocket } from '../test/tripEvents';

enableFakeTimers();

const SIGNED_IN_OPTIONS = {
  position: createPositionFixture(),
  routes: { 'GET /service-area': { isAvailable: true } },
};

/** Completes the launch, and removes and returns the routes that it requested. */
async function collectLaunchRequests(services) {
  await advanceTime(500);
  await connectSocket(services);
  await advanceTime(5000);
  return services.network.requests
    .splice(0)
    .map(({ route }) => route)
    .sort();
}

it('makes no request while signed out', async () => {
  const { network } = await renderApp({ session: null });

  await advanceTime(5000);

  expect([...network.requests, ...network.sockets]).toEqual([]);
});

it('requests only what the map and the trip banner need on the first launch', async () => {
  const services = await renderApp(SIGNED_IN_OPTIONS);

  expect(await collectLaunchRequests(services)).toEqual([
    'GET /activities',
    'GET /me',
    'GET /saved',
    'GET /service-area',
    'GET /trips',
    'GET /trips',
  ]);
});

it('reuses the stored activities on the next launch', async () => {
  const services = await renderApp(SIGNED_IN_OPTIONS);
  await collectLaunchRequests(services);

  await restartApp(services);

  expect(await collectLaunchRequests(services)).not.toContain('GET /activities');
});
