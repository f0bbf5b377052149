import { createPlaceFixture } from '../../test/fixtures/placeFixture';
import {
  activateSearchField,
  closeTopLayer,
  selectPlaces,
  setView,
  useFinderStore,
} from './finderStore';

beforeEach(() => useFinderStore.setState(useFinderStore.getInitialState(), true));

describe('closeTopLayer', () => {
  it('closes the suggestions before the list', () => {
    setView('list');
    activateSearchField();

    expect(closeTopLayer()).toBe(true);
    expect(useFinderStore.getState()).toMatchObject({ isSearchFieldActive: false, view: 'list' });
  });

  it('closes the preview', () => {
    selectPlaces([createPlaceFixture()]);

    expect(closeTopLayer()).toBe(true);
    expect(useFinderStore.getState().selectedPlaces).toEqual([]);
  });

  it('leaves Android Back to the system on the bare map', () => {
    expect(closeTopLayer()).toBe(false);
  });
});
