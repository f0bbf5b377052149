import { act, render, screen, waitFor } from '@testing-library/react-native';
import { App } from '../src/App';
import { navigationRef } from '../src/lib/navigationRef';
import { writeSession } from '../src/stores/sessionPersistence';
import { useSessionStore } from '../src/stores/sessionStore';
import { useThemeStore } from '../src/stores/themeStore';
import { createFakeServices } from './fakes/createFakeServices';
import { createSessionFixture } from './fixtures/userFixture';

const EMPTY_LIST = { items: [], nextCursor: null };

/** Answers for the requests that the app makes at launch. */
const LAUNCH_ROUTES = {
  'GET /me': () => useSessionStore.getState().session?.user,
  'GET /activities': {
    items: [
      { key: 'hiking', label: 'Hiking' },
      { key: 'camping', label: 'Camping' },
    ],
    nextCursor: null,
  },
  'GET /trips': EMPTY_LIST,
  'GET /saved': EMPTY_LIST,
  'GET /favorites': EMPTY_LIST,
};

async function mountApp(services) {
  render(<App services={services} />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  return services;
}

/** Mounts the whole app on fake services and returns them. `session: null` starts signed out. */
export async function renderApp({
  services = createFakeServices(),
  session = createSessionFixture(),
  routes = {},
  position = null,
  isOnline = true,
} = {}): Promise<ReturnType<typeof createFakeServices>> {
  Object.assign(services.network.routes, LAUNCH_ROUTES, routes);
  services.network.setOnline(isOnline);
  if (position) {
    Object.assign(services.location, { permission: 'granted', position });
  }
  await writeSession(services, session);
  return mountApp(services);
}

export async function openScreen(name: string, params?: object) {
  await act(async () => navigationRef.navigate(name, params));
}

/** Mounts the app and navigates to the screen `name` of the root stack. */
export async function renderScreen(name: string, { params = undefined, ...options } = {}) {
  const services = await renderApp(options);
  await openScreen(name, params);
  return services;
}

/** Remounts the app on the same stored values. A new storage object makes the queues reload. */
export function restartApp(services) {
  screen.unmount();
  useThemeStore.setState(useThemeStore.getInitialState());
  return mountApp({ ...services, storage: { ...services.storage } });
}
