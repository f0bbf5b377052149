import { act, screen } from '@testing-library/react-native';
import { createProblemResponse } from '../../test/fakes/createFakeNetwork';
import { rejectRequest } from '../../test/fakes/createPlaceRoutes';
import { advanceTime, enableFakeTimers } from '../../test/fakeTimers';
import { createGuideFixture } from '../../test/fixtures/guideFixture';
import { createPositionFixture } from '../../test/fixtures/userFixture';
import { pressButton, pressControl } from '../../test/interactions';
import { renderScreen, restartApp } from '../../test/renderApp';

enableFakeTimers();

const ADD_LABEL = 'Add Maya R. to favorites';
const START_POSITION = createPositionFixture({ lat: 37.57 });
const TRAILHEAD_POSITION = createPositionFixture({ lat: 37.62 });

function listNearbyGuides({ query }) {
  const items = query.get('activity') === 'camping' ? [] : [createGuideFixture()];
  return { items, nextCursor: null, totalCount: items.length };
}

function renderGuides(routes = {}, position = START_POSITION) {
  return renderScreen('Tabs', {
    params: { screen: 'Guides' },
    position,
    routes: { 'GET /guides/nearby': listNearbyGuides, ...routes },
  });
}

it.each(['Maya R.', 'Tier 1', '$60/hr', 'Hiking · Camping', /4 mi away/])(
  'shows %s',
  async (text) => {
    await renderGuides();

    expect(await screen.findByText(text)).toBeOnTheScreen();
  },
);

it('filters by activity', async () => {
  await renderGuides();

  await pressControl('radio', 'Camping');

  expect(await screen.findByText('No guides for that yet')).toBeOnTheScreen();
});

it('explains why it asks for the location', async () => {
  await renderGuides({}, null);

  expect(screen.getByText('Meet the guides near you')).toBeOnTheScreen();
});

it('fills the heart before the server answers', async () => {
  await renderGuides({ 'PUT /favorites/maya-r': () => new Promise(() => {}) });

  await pressButton(ADD_LABEL);

  expect(await screen.findByLabelText('Remove Maya R. from favorites')).toBeOnTheScreen();
});

it('empties the heart again when the server fails', async () => {
  await renderGuides({ 'PUT /favorites/maya-r': createProblemResponse(500) });

  await pressButton(ADD_LABEL);
  await screen.findByText(/Maya R. wasn’t saved/);

  expect(await screen.findByLabelText(ADD_LABEL)).toBeOnTheScreen();
});

it('says why a heart does nothing offline', async () => {
  const { network } = await renderGuides();
  await screen.findByText('Maya R.');
  act(() => network.setOnline(false));

  await pressButton(ADD_LABEL);

  expect(screen.getByText(/Changing your favorites needs a signal/)).toBeOnTheScreen();
});

it("opens a listed guide's profile offline", async () => {
  const { network } = await renderGuides();
  await screen.findByText('Maya R.');
  act(() => network.setOnline(false));

  await pressButton(/Tier 1/);

  expect(screen.getByText(/I grew up in the San Luis Valley/)).toBeOnTheScreen();
});

it('shows the last list offline after a restart a few miles away', async () => {
  const services = await renderGuides();
  await screen.findByText('Maya R.');
  await advanceTime(5000);
  act(() => services.network.setOnline(false));
  services.location.position = TRAILHEAD_POSITION;

  await restartApp(services);
  await pressControl('tab', 'Guides');

  expect(await screen.findByText('Maya R.')).toBeOnTheScreen();
});

it('keeps the list when the request for a new position fails', async () => {
  const { network, location } = await renderGuides();
  await screen.findByText('Maya R.');
  network.routes['GET /guides/nearby'] = rejectRequest;

  await act(async () => location.reportPosition(TRAILHEAD_POSITION));
  await screen.findByText(/We couldn’t reach Trailhail/);

  expect(screen.getByText('Maya R.')).toBeOnTheScreen();
});

it("does not show another region's list offline", async () => {
  const { network, location } = await renderGuides();
  await screen.findByText('Maya R.');
  act(() => network.setOnline(false));

  await act(async () => location.reportPosition(createPositionFixture({ lat: 40 })));

  expect(await screen.findByText('No signal')).toBeOnTheScreen();
});

it('sends no request for a new position while another tab is visible', async () => {
  const { network, location } = await renderGuides();
  await screen.findByText('Maya R.');
  await pressControl('tab', 'Profile');

  await act(async () => location.reportPosition(TRAILHEAD_POSITION));
  await advanceTime(1000);

  expect(network.listRequests('GET /guides/nearby')).toHaveLength(1);
});

it('removes the background check from the profile of a guide whom the server now hides', async () => {
  await renderGuides({ 'GET /guides/maya-r': createProblemResponse(404, { code: 'not_found' }) });

  await pressButton(/Tier 1/);
  await screen.findByText('Unavailable');

  expect(screen.queryByText('Background checked')).toBeNull();
});
