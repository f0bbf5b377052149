import { act, screen } from '@testing-library/react-native';
import { createProblemResponse } from '../../test/fakes/createFakeNetwork';
import { enableFakeTimers } from '../../test/fakeTimers';
import { createGuideFixture } from '../../test/fixtures/guideFixture';
import { createPositionFixture } from '../../test/fixtures/userFixture';
import { pressButton, pressControl } from '../../test/interactions';
import { renderScreen } from '../../test/renderApp';

enableFakeTimers();

const ADD_LABEL = 'Add Maya R. to favorites';

function listNearbyGuides({ query }) {
  const items = query.get('activity') === 'camping' ? [] : [createGuideFixture()];
  return { items, nextCursor: null, totalCount: items.length };
}

function renderGuides(routes = {}, position = createPositionFixture()) {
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
