import { replaceEqualDeep } from '@tanstack/react-query';
import { create } from 'zustand';
import type { Place } from '../lib/places';
import {
  addRecentPlaces,
  MAX_LISTED_PLACE_COUNT,
  MAX_OPENED_PLACE_COUNT,
} from '../offline/placeCache';

interface PlaceCacheState {
  /** Places whose preview or details were shown, newest first. */
  openedPlaces: Place[];
  /** Places that a search returned, newest first. */
  listedPlaces: Place[];
}

export const usePlaceCacheStore = create<PlaceCacheState>(() => ({
  openedPlaces: [],
  listedPlaces: [],
}));

export function cacheOpenedPlaces(places: Place[]): void {
  usePlaceCacheStore.setState(({ openedPlaces }) => ({
    openedPlaces: addRecentPlaces(openedPlaces, places, MAX_OPENED_PLACE_COUNT),
  }));
}

/** Returns `places` with the cached object for each unchanged one, so that its card stays memoized. */
export function cacheListedPlaces(places: Place[]): Place[] {
  const { listedPlaces } = usePlaceCacheStore.getState();
  const placesById = new Map(listedPlaces.map((place) => [place.id, place]));
  const sharedPlaces = places.map((place) => replaceEqualDeep(placesById.get(place.id), place));
  usePlaceCacheStore.setState({
    listedPlaces: addRecentPlaces(listedPlaces, sharedPlaces, MAX_LISTED_PLACE_COUNT),
  });
  return sharedPlaces;
}
