import { createPlaceFixture } from '../../test/fixtures/placeFixture';
import { calculateCamera } from '../utils/mapCamera';
import {
  addOverscan,
  calculateResultBounds,
  createPlaceMarkers,
  findExpansionTarget,
  toSingleClusters,
} from './placeMarkers';

function createClusters(points) {
  return toSingleClusters(points.map(createPlaceFixture));
}

it('sums the counts of server clusters that would overlap', () => {
  const clusters = [
    { lat: 37, lon: -105, placeCount: 40, place: null },
    { lat: 37.01, lon: -105, placeCount: 2, place: null },
  ];

  expect(createPlaceMarkers(clusters, 9)).toMatchObject([{ placeCount: 42 }]);
});

it('keeps the markers on both sides of the antimeridian', () => {
  const clusters = createClusters([
    { lat: 52.85, lon: 173.18 },
    { lat: 51.88, lon: -176.658 },
    { lat: 53.87, lon: -166.54 },
  ]);

  const markers = createPlaceMarkers(clusters, 5, addOverscan([172, 51, -175, 54]));

  expect(markers.map(({ places }) => places[0].lon)).toEqual([173.18, -176.658]);
});

it('splits a cluster at its expansion target', () => {
  const clusters = createClusters([{ lat: 37 }, { lat: 37.001 }]);
  const [marker] = createPlaceMarkers(clusters, 9);

  const { zoom } = calculateCamera(findExpansionTarget(marker, 9), { width: 256, height: 200 });

  expect(createPlaceMarkers(clusters, zoom)).toHaveLength(2);
});

it('leaves a distant match out of the result bounds', () => {
  const places = [
    { lat: 37, lon: -105 },
    { lat: 38, lon: -105.5 },
    { lat: 63, lon: -150 },
  ];

  expect(calculateResultBounds(places[0], places)).toEqual([-105.5, 37, -105, 38]);
});
