import { act, screen } from '@testing-library/react-native';
import { createPlaceRoutes } from '../../test/fakes/createPlaceRoutes';
import { enableFakeTimers } from '../../test/fakeTimers';
import { CAMPSITE, NEARBY_POSITION, TRAIL } from '../../test/finderSteps';
import { createGuideFixture } from '../../test/fixtures/guideFixture';
import { fillField, pressControl } from '../../test/interactions';
import { renderScreen } from '../../test/renderApp';

enableFakeTimers();

async function renderPicker() {
  const services = await renderScreen('PlacePicker', {
    params: { guideId: 'maya-r' },
    position: NEARBY_POSITION,
    routes: {
      ...createPlaceRoutes([TRAIL, CAMPSITE], { savedPlaces: [CAMPSITE] }),
      'GET /guides/maya-r': createGuideFixture({ activities: ['hiking', 'camping'] }),
    },
  });
  await screen.findByText(TRAIL.name);
  return services;
}

it("requests nearby places for the guide's activities", async () => {
  const { network } = await renderPicker();

  const [{ query }] = network.listRequests('GET /places');
  expect(query.getAll('activity')).toEqual(['hiking', 'camping']);
});

it('lists only saved places under Saved', async () => {
  await renderPicker();

  await pressControl('radio', 'Saved');

  expect(screen.getByText(CAMPSITE.name)).toBeOnTheScreen();
  expect(screen.queryByText(TRAIL.name)).toBeNull();
});

it('says that a search has no match', async () => {
  await renderPicker();

  await fillField('Search places', 'bear lake');

  expect(await screen.findByText('No places match')).toBeOnTheScreen();
});

it('says that an offline search covered only the phone', async () => {
  const { network } = await renderPicker();
  act(() => network.setOnline(false));

  await fillField('Search places', 'bear lake');

  expect(await screen.findByText('No matches on your phone')).toBeOnTheScreen();
});
