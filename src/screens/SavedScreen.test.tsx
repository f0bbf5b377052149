import { act, screen, waitFor } from '@testing-library/react-native';
import { createProblemResponse } from '../../test/fakes/createFakeNetwork';
import { enableFakeTimers } from '../../test/fakeTimers';
import { CAMPSITE_PIN, createLakes, renderFinder, TRAIL, TRAIL_PIN } from '../../test/finderSteps';
import { createSessionFixture, createUserFixture } from '../../test/fixtures/userFixture';
import { pressButton, pressControl } from '../../test/interactions';
import { openScreen, restartApp } from '../../test/renderApp';
import { endSession, startSession } from '../stores/sessionStore';

enableFakeTimers();

const SAVE_LABEL = 'Save Zapata Falls Trail';
const REMOVE_LABEL = 'Remove Zapata Falls Trail from Saved';

async function renderSaved(savedPlaces = [TRAIL]) {
  const services = await renderFinder({ savedPlaces });
  await pressControl('tab', 'Saved');
  await screen.findByText(savedPlaces[0].name);
  return services;
}

async function saveTrail(responder) {
  const services = await renderFinder({ routes: { 'PUT /saved/1': responder } });
  await openScreen('PlaceDetail', { placeId: TRAIL.id });
  await pressButton(SAVE_LABEL);
  return services;
}

it('fills the heart before the server answers', async () => {
  let resolveResponse;
  await saveTrail(() => new Promise((resolve) => (resolveResponse = resolve)));

  expect(await screen.findByLabelText(REMOVE_LABEL)).toBeOnTheScreen();
  await act(async () => resolveResponse({}));
});

it('rolls the heart back when the server refuses', async () => {
  await saveTrail(createProblemResponse(409, { userMessage: 'You can save up to 1,000 places.' }));

  expect(await screen.findByText(/You can save up to 1,000 places/)).toBeOnTheScreen();
  expect(await screen.findByLabelText(SAVE_LABEL)).toBeOnTheScreen();
});

it('restores a removed place with Undo', async () => {
  const { network } = await renderSaved();
  await pressButton(REMOVE_LABEL);
  await screen.findByText('Nothing saved yet');

  await pressButton('Undo');

  expect(await screen.findByText(TRAIL.name)).toBeOnTheScreen();
  await waitFor(() => expect(network.listRequests('PUT /saved/1')).toHaveLength(1));
});

it('says why a heart does nothing offline', async () => {
  const { network } = await renderSaved();
  await act(async () => network.setOnline(false));

  await pressButton(REMOVE_LABEL);

  expect(screen.getByText(/Changing your saved places needs a signal/)).toBeOnTheScreen();
  expect(screen.getByText(TRAIL.name)).toBeOnTheScreen();
});

it('shows only the saved places on the map', async () => {
  await renderSaved();

  await pressButton('Show on map');

  expect(await screen.findByLabelText(TRAIL_PIN)).toBeOnTheScreen();
  expect(screen.queryByLabelText(CAMPSITE_PIN)).toBeNull();
});

it('keeps 1,000 saved places through an offline restart', async () => {
  const services = await renderSaved(createLakes(1000));
  await act(async () => services.network.setOnline(false));

  await restartApp(services);
  await pressControl('tab', 'Saved');

  expect(await screen.findByText('1,000 saved places')).toBeOnTheScreen();
});

it("leaves no trace of a user's places for the next user", async () => {
  const { network, storage } = await renderSaved();
  await act(async () => endSession());
  network.routes['GET /saved'] = { items: [], nextCursor: null };

  await act(async () =>
    startSession(createSessionFixture({ user: createUserFixture({ id: 'user-2' }) })),
  );
  await pressControl('tab', 'Saved');

  expect(await screen.findByText('Nothing saved yet')).toBeOnTheScreen();
  expect([...storage.values.values()].join()).not.toContain(TRAIL.name);
});
