import {
  calculateBounds,
  calculateCamera,
  calculateVisibleBounds,
  interpolatePoint,
  MIN_MAP_ZOOM,
} from './mapCamera';

const SIZE = { width: 400, height: 800 };
const CENTER = { lat: 37.6, lon: -105.5 };

describe('calculateCamera', () => {
  it('fits wide bounds to the width of the map', () => {
    const camera = calculateCamera({ bounds: [-106, 37, -104, 38] }, SIZE);

    const [west, , east] = calculateVisibleBounds(camera, SIZE);
    expect([west, east]).toEqual([expect.closeTo(-106, 6), expect.closeTo(-104, 6)]);
  });

  it('fits tall bounds between the top edge and the bottom padding', () => {
    const camera = calculateCamera(
      { bounds: [-105.1, 0, -105, 1], padding: { bottom: 400 } },
      SIZE,
    );

    const [, south, , north] = calculateVisibleBounds(camera, SIZE);
    expect([south, north]).toEqual([expect.closeTo(-1, 6), expect.closeTo(1, 6)]);
  });

  it('centers bounds that cross the antimeridian', () => {
    const camera = calculateCamera({ bounds: [176, 51, -170, 54] }, SIZE);

    expect(camera.center.lon).toBeCloseTo(-177);
  });

  it('uses maxZoom for the bounds of a single point', () => {
    const camera = calculateCamera({ bounds: calculateBounds([CENTER]), maxZoom: 12 }, SIZE);

    expect(camera.zoom).toBe(12);
  });

  it('returns the minimum zoom when the padding exceeds the size', () => {
    const camera = calculateCamera(
      { bounds: [-106, 37, -104, 38], padding: { bottom: 900 } },
      SIZE,
    );

    expect(camera.zoom).toBe(MIN_MAP_ZOOM);
  });
});

describe('calculateVisibleBounds', () => {
  it('returns west greater than east across the antimeridian', () => {
    const [west, , east] = calculateVisibleBounds(
      { center: { lat: 52, lon: 180 }, zoom: 3 },
      { width: 512, height: 512 },
    );

    expect([west, east]).toEqual([157.5, -157.5]);
  });

  it('returns every longitude when the map is wider than the world', () => {
    const [west, , east] = calculateVisibleBounds(
      { center: CENTER, zoom: 2 },
      { width: 2400, height: 800 },
    );

    expect([west, east]).toEqual([-180, 180]);
  });
});

describe('calculateBounds', () => {
  it('spans the antimeridian for points on both sides of it', () => {
    const bounds = calculateBounds([
      { lat: 52, lon: -176 },
      { lat: 53, lon: 173 },
    ]);

    expect(bounds).toEqual([173, 52, -176, 53]);
  });

  it('throws for an empty list', () => {
    expect(() => calculateBounds([])).toThrow('at least one point');
  });
});

describe('interpolatePoint', () => {
  it('takes the shorter path across the antimeridian', () => {
    const point = interpolatePoint({ lat: 50, lon: 179 }, { lat: 52, lon: -177 }, 0.5);

    expect(point).toEqual({ lat: 51, lon: -179 });
  });
});
