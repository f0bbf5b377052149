import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createProblemResponse } from '../../test/fakes/createFakeNetwork';
import { enableFakeTimers } from '../../test/fakeTimers';
import { createPositionFixture, createUserFixture } from '../../test/fixtures/userFixture';
import { fillField, pressButton } from '../../test/interactions';
import { renderScreen, restartApp } from '../../test/renderApp';

enableFakeTimers();

function renderProfile(options = {}) {
  return renderScreen('Tabs', { params: { screen: 'Profile' }, ...options });
}

async function signOut() {
  await pressButton('Sign out');
  await pressButton('Sign out');
}

it.each(['Dana Ortiz', '(719) 555-0142', 'July 4, 1990', 'Visa 4242', 'Tier 1 of 3'])(
  'shows %s',
  async (text) => {
    await renderProfile();

    expect(screen.getByText(text)).toBeOnTheScreen();
  },
);

it('shows the edited name after saving', async () => {
  await renderProfile({ routes: { 'PATCH /me': createUserFixture({ name: 'Dana Lee' }) } });
  await pressButton('Edit details');
  await fillField('Full name', 'Dana Lee');

  await pressButton('Save');

  expect(await screen.findByText('Dana Lee')).toBeOnTheScreen();
});

it('asks before discarding edited details', async () => {
  await renderProfile();
  await pressButton('Edit details');
  await fillField('Full name', 'Dana Lee');

  await pressButton('Back');

  expect(screen.getByText('Discard what you typed?')).toBeOnTheScreen();
});

it('restores the theme after a restart', async () => {
  const services = await renderProfile();
  fireEvent.press(screen.getByRole('radio', { name: 'Dark' }));

  await restartApp(services);

  expect(services.applyColorScheme).toHaveBeenLastCalledWith('dark');
});

it('keeps the session token out of unencrypted storage', async () => {
  const { storage } = await renderProfile();

  expect([...storage.values.values()].join()).not.toContain('session-token');
});

it("erases the user's stored data on sign-out, offline too", async () => {
  const { storage, secureStorage } = await renderProfile({
    position: createPositionFixture(),
    isOnline: false,
  });

  await signOut();

  await waitFor(() => expect(JSON.stringify([...storage.values])).not.toContain('user-1'));
  expect(secureStorage.values.size).toBe(0);
});

it('revokes the token on sign-out', async () => {
  const { network } = await renderProfile();

  await signOut();

  await waitFor(() =>
    expect(network.listRequests('POST /auth/logout')).toMatchObject([{ token: 'session-token' }]),
  );
});

it('says why the server refused the deletion', async () => {
  const refusal = createProblemResponse(409, { userMessage: 'Finish your trip first.' });
  await renderProfile({ routes: { 'DELETE /me': refusal } });
  await pressButton('Delete account');

  await pressButton('Delete forever');

  expect(await screen.findByText('Finish your trip first.')).toBeOnTheScreen();
});

it('disables "Keep my account" once the deletion is sent', async () => {
  await renderProfile({ routes: { 'DELETE /me': () => new Promise(() => {}) } });
  await pressButton('Delete account');

  await pressButton('Delete forever');

  await waitFor(() =>
    expect(screen.getByRole('button', { name: 'Keep my account' })).toBeDisabled(),
  );
});

it("erases the user's stored data after a deletion whose response was lost", async () => {
  const routes = { 'DELETE /me': () => Promise.reject(new Error('connection lost')) };
  const { network, storage } = await renderProfile({ routes });
  await pressButton('Delete account');
  await pressButton('Delete forever');
  await screen.findByText(/We couldn’t reach Trailhail/);
  network.routes['DELETE /me'] = createProblemResponse(401);

  await pressButton('Delete forever');

  await waitFor(() => expect(JSON.stringify([...storage.values])).not.toContain('user-1'));
});
