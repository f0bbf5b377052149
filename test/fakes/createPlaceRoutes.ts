import type { FakeRequest } from './createFakeNetwork';

/** The viewport extended to whole cells, as `/places/clusters` returns it. */
export const CLUSTER_BBOX = [-106, 37, -105, 38];

function createPage(items: object[], query: URLSearchParams) {
  const startIndex = Number(query.get('cursor'));
  const endIndex = startIndex + Number(query.get('limit'));
  return {
    items: items.slice(startIndex, endIndex),
    nextCursor: endIndex < items.length ? String(endIndex) : null,
    isQueryCorrected: false,
  };
}

/** Answers the catalog's routes from `places`, in their order. */
export function createPlaceRoutes(places, { savedPlaces = [] } = {}) {
  const findMatches = (query: URLSearchParams) =>
    places.filter(({ name }) =>
      name.toLowerCase().includes(query.get('query')?.toLowerCase() ?? ''),
    );
  const placeRoutes = places.flatMap((place) => [
    [
      `GET /places/${place.id}`,
      ({ query }) => ({
        ...place,
        driveMinutes: query.has('lat') ? 18 : null,
        isDistanceEstimated: false,
      }),
    ],
    [`PUT /saved/${place.id}`, new Response(null, { status: 204 })],
    [`DELETE /saved/${place.id}`, new Response(null, { status: 204 })],
  ]);
  return {
    ...Object.fromEntries(placeRoutes),
    'GET /places': ({ query }: FakeRequest) => createPage(findMatches(query), query),
    'GET /places/clusters': {
      bbox: CLUSTER_BBOX,
      totalCount: places.length,
      items: places.map((place) => ({ lat: place.lat, lon: place.lon, placeCount: 1, place })),
    },
    'GET /saved': ({ query }: FakeRequest) => createPage(savedPlaces, query),
    'GET /land-units': { items: [], nextCursor: null },
    'GET /service-area': { isAvailable: true },
    'GET /guides/nearby': { items: [], nextCursor: null, totalCount: 0 },
  };
}

export function rejectRequest() {
  return Promise.reject(new Error('Request timed out'));
}
