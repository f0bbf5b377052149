import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFakeServices } from '../../test/fakes/createFakeServices';
import { enableFakeTimers } from '../../test/fakeTimers';
import {
  createLakes,
  pressChip,
  reachListEnd,
  renderFinder,
  typeSearch,
} from '../../test/finderSteps';
import { pressButton } from '../../test/interactions';
import * as placeSummaryModule from '../components/places/PlaceSummary';

enableFakeTimers();

/** Seven pins and one cluster of two. */
const SPREAD_LAKES = [...createLakes(8, 0.06), { ...createLakes(9)[8], lat: 37.4 }];

const renderCard = jest.spyOn(placeSummaryModule, 'PlaceSummary');

async function renderWithMarkerSpy(places) {
  const services = createFakeServices();
  const renderMarker = jest.spyOn(services.map, 'MarkerView');
  await renderFinder({ services, places });
  return { ...services, renderMarker };
}

async function renderLakeSearch() {
  const services = await renderWithMarkerSpy(SPREAD_LAKES);
  await typeSearch('lak');
  await screen.findByLabelText('Show list of 9 places');
  return services;
}

/** Types one more letter, and waits for the search that it starts. */
async function typeLastLetter(network) {
  fireEvent.changeText(screen.getByLabelText('Search places'), 'lake');
  await waitFor(() => expect(network.listRequests('GET /places')).toHaveLength(2));
}

it('renders each marker once', async () => {
  const { renderMarker } = await renderLakeSearch();

  expect(renderMarker).toHaveBeenCalledTimes(8);
});

it('renders no marker for a keystroke that keeps the results', async () => {
  const { renderMarker, network } = await renderLakeSearch();
  renderMarker.mockClear();

  await typeLastLetter(network);
  await screen.findByLabelText('Show list of 9 places');

  expect(renderMarker).toHaveBeenCalledTimes(0);
});

it('renders no card for a keystroke that keeps the results', async () => {
  const { network } = await renderLakeSearch();
  await pressButton('Show list of 9 places');
  await screen.findByText('Lake 9');
  renderCard.mockClear();

  await typeLastLetter(network);
  await screen.findByText('9 places · nearest first');

  expect(renderCard).toHaveBeenCalledTimes(0);
});

describe('a new list page', () => {
  async function renderFirstPage() {
    const services = await renderWithMarkerSpy(createLakes(45, 0.01));
    await pressChip('Hiking');
    renderCard.mockClear();
    await pressButton('Show list of 45 places');
    await screen.findByText('Lake 1');
    return services;
  }

  async function loadLastPage() {
    await reachListEnd();
    await waitFor(() => expect(screen.queryByLabelText('Loading')).toBeNull());
  }

  it('renders no existing card again', async () => {
    await renderFirstPage();

    await loadLastPage();

    const renderedIds = renderCard.mock.calls.map(([{ place }]) => place.id);
    expect(renderedIds).toContain('1');
    expect(renderedIds).toHaveLength(new Set(renderedIds).size);
  });

  it('renders no marker', async () => {
    const { renderMarker } = await renderFirstPage();
    renderMarker.mockClear();

    await loadLastPage();

    expect(renderMarker).toHaveBeenCalledTimes(0);
  });
});

it('renders no marker for a GPS fix', async () => {
  const { renderMarker, location, map } = await renderLakeSearch();
  renderMarker.mockClear();

  await act(async () => location.reportPosition({ ...location.position, lat: 37.6 }));

  expect(map.overlays.get('user-position').data.coordinates[1]).toBe(37.6);
  expect(renderMarker).toHaveBeenCalledTimes(0);
});
