import { existsSync, readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { themes } from '../theme';
import { createMapStyle } from './createMapStyle';
import { LABEL_FONT } from './labelLayers';
import { FIRST_LABEL_LAYER_ID } from './layerIds';
import {
  createLandTintLayers,
  createRadiusLayers,
  createRouteLineLayers,
  createUserPositionLayers,
} from './overlayLayers';

const ASSET_DIRECTORY = path.join(__dirname, '../../assets/map');
const API_URL = 'https://api.example.com';

function isMissingAsset(name) {
  return !existsSync(path.join(ASSET_DIRECTORY, name));
}

describe.each([themes.light, themes.dark])('the $scheme style', (theme) => {
  const style = createMapStyle({ theme, assetUrl: 'file:///map', apiUrl: API_URL });

  it('is valid with every overlay added', () => {
    const errors = validateStyleMin({
      ...style,
      sources: {
        ...style.sources,
        overlay: { type: 'geojson', data: { type: 'FeatureCollection', features: [] } },
      },
      layers: [
        ...style.layers,
        ...createLandTintLayers(theme, ['blm']),
        ...createRadiusLayers('overlay', theme, 0),
        ...createRouteLineLayers('overlay', theme, true),
        ...createUserPositionLayers('overlay', theme),
      ],
    });

    expect(errors).toEqual([]);
  });

  it("has no remote URL but the API's tiles", () => {
    const urls = JSON.stringify(style).match(/\w+:\/\/[^"]+/g);

    const remoteUrls = urls.filter((url) => !/^(pmtiles:\/\/)?file:/.test(url));
    expect(remoteUrls).toEqual([`${API_URL}/tiles/{z}/{x}/{y}`]);
  });

  it('references exactly the bundled archives', () => {
    const archiveNames = JSON.stringify(style).match(/[\w-]+\.pmtiles/g);

    const expectedNames = readdirSync(ASSET_DIRECTORY).filter((name) => name.endsWith('.pmtiles'));
    expect(new Set(archiveNames)).toEqual(new Set(expectedNames));
  });

  it('starts its labels at FIRST_LABEL_LAYER_ID', () => {
    expect(style.layers.find((layer) => layer.type === 'symbol').id).toBe(FIRST_LABEL_LAYER_ID);
  });
});

describe('the bundled assets', () => {
  it('include every glyph range', () => {
    const names = Array.from(
      { length: 256 },
      (_, index) => `glyphs/${LABEL_FONT}/${index * 256}-${index * 256 + 255}.pbf`,
    );

    expect(names.filter(isMissingAsset)).toEqual([]);
  });

  it('include the sprite at both pixel ratios', () => {
    const names = ['sprite.json', 'sprite.png', 'sprite@2x.json', 'sprite@2x.png'];

    expect(names.filter(isMissingAsset)).toEqual([]);
  });

  it('total at most 25 MB', () => {
    const byteCount = readdirSync(ASSET_DIRECTORY, { recursive: true })
      .map((name) => statSync(path.join(ASSET_DIRECTORY, name)).size)
      .reduce((total, size) => total + size);

    expect(byteCount).toBeLessThanOrEqual(25_000_000);
  });
});
