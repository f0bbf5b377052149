import { loadEntryPoint, renderEntryPoint } from './renderEntryPoint';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import {
  createGuideLocationFixture,
  createInstant,
  createTripFixture,
} from '../fixtures/tripFixture';
import { createSessionFixture } from '../fixtures/userFixture';
import { pressButton } from '../interactions';
import { createTripRoutes } from '../tripEvents';
import { keychainPasswords, nativeModules } from './nativeModules';
import { handleHttpRequest } from './nativeNetworking';

process.env.API_URL = 'https://api.test';
loadEntryPoint('index.js');

const credentials = { email: 'dana@example.com', password: 'correct horse' };

async function submitSignInForm() {
  fireEvent.press(await screen.findByRole('button', { name: 'Sign in' }));
  fireEvent.changeText(await screen.findByLabelText('Email'), credentials.email);
  fireEvent.changeText(screen.getByLabelText('Password'), credentials.password);
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
}

/** Answers requests by route, such as `'GET /trips'`. An unknown route answers 404. */
function serveRoutes(routes) {
  handleHttpRequest.mockImplementation(async ({ method, url }) => {
    const { pathname, searchParams } = new URL(url);
    const responder = routes[`${method} ${pathname}`];
    const json = typeof responder === 'function' ? responder({ query: searchParams }) : responder;
    return { status: json ? 200 : 404, json };
  });
}

/** Emits an event of the native WebSocket module for the app's latest connection. */
async function emitSocketEvent(eventName: string, fields = {}) {
  const { connect } = nativeModules.WebSocketModule;
  await waitFor(() => expect(connect.mock.lastCall?.[0]).toBe('wss://api.test/ws'));
  const id = connect.mock.lastCall.at(-1);
  await act(async () => DeviceEventEmitter.emit(eventName, { id, ...fields }));
}

it('shows the Welcome screen on the first launch', async () => {
  renderEntryPoint();

  expect(await screen.findByRole('button', { name: 'Create account' })).toBeOnTheScreen();
});

it("signs in over React Native's fetch and stores the token in the keychain", async () => {
  handleHttpRequest.mockResolvedValueOnce({ status: 200, json: createSessionFixture() });
  renderEntryPoint();

  await submitSignInForm();

  await waitFor(() => expect([...keychainPasswords.values()].join()).toContain('session-token'));
  expect(handleHttpRequest.mock.calls[0]?.[0]).toMatchObject({
    method: 'POST',
    url: 'https://api.test/auth/login',
    data: { string: JSON.stringify(credentials) },
  });
});

it("shows a guide location that arrives over React Native's WebSocket", async () => {
  const trip = createTripFixture({ status: 'guide_en_route' });
  serveRoutes({ 'POST /auth/login': createSessionFixture(), ...createTripRoutes(trip) });
  renderEntryPoint();
  await submitSignInForm();
  await emitSocketEvent('websocketOpen');
  await pressButton(/^Open trip/);
  await screen.findByText(/^9\.8 mi by road/);

  const location = createGuideLocationFixture({ distanceMi: 4.2 });
  const frame = {
    type: 'guide.location',
    tripId: trip.id,
    serverTime: createInstant(),
    ...location,
  };
  await emitSocketEvent('websocketMessage', { type: 'text', data: JSON.stringify(frame) });

  expect(await screen.findByText(/^4\.2 mi by road/)).toBeOnTheScreen();
});
