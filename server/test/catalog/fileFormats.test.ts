import { describe, expect, it, vi } from 'vitest';

import { setUpTestDatabase } from '../support/testDatabase.js';
import {
  createPointFeature,
  formatFeatureCollection,
  setUpImportFixture,
} from './importFixture.js';

const { importPlaces, listPlaces } = await setUpImportFixture(await setUpTestDatabase());

const EXPECTED_PLACES = [
  { name: 'Cañon Rim', lat: 37.5, lon: -105.5, trailMiles: 2.5 },
  { name: 'Elk Park', lat: 37.625, lon: -105.125, trailMiles: null },
];
/** The central meridian of UTM zone 13N, 4,150 km north of the equator. */
const EXPECTED_UTM_PLACE = { lat: expect.closeTo(37.4969, 3), lon: expect.closeTo(-105, 3) };

describe('CSV', () => {
  const HEADER = 'name,lat,lon,miles\n';
  const CSV = `${HEADER}Cañon Rim,37.5,-105.5,2.5\nElk Park,37.625,-105.125,\n`;
  const SEMICOLON_CSV = CSV.replaceAll(',', ';');
  const CSV_MANIFEST = {
    file: 'places.csv',
    columnMappings: { name: 'name', lat: 'lat', lon: 'lon', trailMiles: 'miles' },
  };

  it.each([
    ['commas', CSV],
    ['semicolons', SEMICOLON_CSV],
    ['semicolons and decimal commas', SEMICOLON_CSV.replaceAll('.', ',')],
    ['tabs', CSV.replaceAll(',', '\t')],
    ['a byte-order mark', `\ufeff${CSV}`],
    ['CRLF', CSV.replaceAll('\n', '\r\n')],
    ['mixed line endings', CSV.replace('\n', '\r\n')],
    ['no final newline', CSV.trimEnd()],
    ['other letter case in the header', CSV.replace(HEADER, 'Name, LAT ,Lon,Miles\n')],
    ['empty rows', CSV.replaceAll('\n', '\n\n,,,\n')],
    ['a title above the header', `Trailheads, by name\nJanuary 2027\n\n${CSV}`],
    ['a separator hint', `sep=;\n${SEMICOLON_CSV}`],
    ['a repeated header', CSV.replace('Elk', `${HEADER}Elk`)],
    ['trailing delimiters', CSV.replaceAll('\n', ',,\n')],
    ['quoted cells', CSV.replace(/[^,\n]+/g, '"$&"')],
    ['decomposed accents', CSV.normalize('NFD')],
    ['typographic minus signs', CSV.replaceAll('-', '\u2212')],
  ])('reads a file with %s', async (_description, csv) => {
    await importPlaces(csv, CSV_MANIFEST);

    expect(await listPlaces()).toMatchObject(EXPECTED_PLACES);
  });

  it.each([
    ['column "lon" of columnMappings.lon is missing', CSV.replace('lon', 'x')],
    ['column "name" occurs 2 times', CSV.replace('miles', 'miles,name')],
    ['row 3 has 3 of 4 columns; the row is truncated', CSV.slice(0, -5)],
    [
      'row 2 has 5 of 4 columns; a value contains an unquoted delimiter',
      CSV.replace(' Rim', ', Rim'),
    ],
    ['is truncated or is not valid CSV', `${CSV}"Deer Cr`],
    ['is not UTF-8 text', Buffer.from(CSV, 'latin1')],
    ['Invalid Closing Quote', CSV.replace('Cañon', '"Cañon').replace('Elk Park', '"Elk Park"')],
    ['has no header row', ''],
    ['ambiguous between 1250 and 1.25', SEMICOLON_CSV.replace('2.5', '1,250')],
  ])('fails with "%s"', async (expectedMessage, csv) => {
    await expect(importPlaces(csv, CSV_MANIFEST)).rejects.toThrow(expectedMessage);
  });

  it('resolves an ambiguous number by the decimalSeparator of the manifest', async () => {
    await importPlaces(SEMICOLON_CSV.replace('2.5', '2,500'), {
      ...CSV_MANIFEST,
      decimalSeparator: ',',
    });

    expect(await listPlaces()).toMatchObject(EXPECTED_PLACES);
  });

  it('reprojects from the crs of the manifest', async () => {
    await importPlaces(`${HEADER}Elk Park,4150000,500000,\n`, {
      ...CSV_MANIFEST,
      crs: 'EPSG:26913',
    });

    expect(await listPlaces()).toMatchObject([EXPECTED_UTM_PLACE]);
  });

  it('fails without a mapping for lat and lon', async () => {
    await expect(importPlaces(CSV, { file: 'places.csv' })).rejects.toThrow('columnMappings.lat');
  });

  describe('of several batches', () => {
    const rows = Array.from({ length: 6000 }, (_, index) => `Cañon ${index},37.5,-105.5,\n`);
    const largeCsv = HEADER + rows.join('');

    it('imports every row and reports progress', async () => {
      const onProgress = vi.fn();

      const summary = await importPlaces(largeCsv, CSV_MANIFEST, { onProgress });

      expect(summary.insertedCount).toBe(6000);
      expect(onProgress).toHaveBeenCalledWith({
        phase: 'reading',
        readFraction: expect.closeTo(0.5, 0),
      });
    });

    it('fails on an invalid byte after the first batch', async () => {
      const csv = Buffer.concat([Buffer.from(largeCsv), Buffer.from('Peña,37,-105,\n', 'latin1')]);

      await expect(importPlaces(csv, CSV_MANIFEST)).rejects.toThrow('is not UTF-8 text');
    });
  });
});

describe('GeoJSON', () => {
  const columnMappings = { name: 'name', trailMiles: 'miles' };
  const features = [
    createPointFeature({ name: 'Elk Park' }, [-105.125, 37.625]),
    createPointFeature({ name: 'Cañon Rim', miles: 2.5 }),
  ];
  const collection = formatFeatureCollection(features);
  const lines = features.map((feature) => `${JSON.stringify(feature)}\n`).join('');

  it.each([
    ['a feature that omits a property', 'a.geojson', collection],
    ['a byte-order mark', 'a.json', `\ufeff${collection}`],
    ['other letter case in property names', 'a.GeoJSON', collection.replaceAll('"name"', '"NAME"')],
    ['one feature per line', 'a.ndjson', lines],
    ['CRLF and empty lines', 'a.geojsonl', lines.replaceAll('\n', '\r\n\r\n')],
    ['record separators', 'a.geojsons', lines.replace(/^\{/gm, '\u001e{')],
  ])('reads a file with %s', async (_description, file, content) => {
    await importPlaces(content, { file, columnMappings });

    expect(await listPlaces()).toMatchObject(EXPECTED_PLACES);
  });

  it.each([
    ['is truncated', 'a.geojson', collection.slice(0, 200)],
    ['is not valid JSON', 'a.geojson', '<html>Service unavailable</html>'],
    ['is not valid JSON', 'a.geojson', collection + collection],
    ['needs the extension .ndjson', 'a.geojson', lines],
    ['line 2 is truncated', 'a.ndjson', lines.slice(0, -5)],
    ['is not UTF-8 text', 'a.ndjson', Buffer.from(lines, 'latin1')],
    ['record 1 is not a GeoJSON Feature', 'a.ndjson', collection],
    [
      'exceededTransferLimit',
      'a.geojson',
      formatFeatureCollection(features, { exceededTransferLimit: true }),
    ],
    [
      'exceededTransferLimit',
      'a.geojson',
      formatFeatureCollection(features, { properties: { exceededTransferLimit: true } }),
    ],
    ['file extension must be one of', 'a.shp', collection],
  ])('fails with "%s" (%#)', async (expectedMessage, file, content) => {
    await expect(importPlaces(content, { file })).rejects.toThrow(expectedMessage);
  });

  it('reads the id member of a feature as a column', async () => {
    const feature = { ...createPointFeature({ name: 'Elk Park' }), id: 7 };

    await importPlaces([feature], { columnMappings: { sourceId: 'id', name: 'name' } });

    expect(await listPlaces()).toMatchObject([{ sourceId: '7' }]);
  });

  function formatUtmCollection(crsName: string) {
    const feature = createPointFeature({ name: 'Elk Park' }, [500_000, 4_150_000]);
    return formatFeatureCollection([feature], {
      crs: { type: 'name', properties: { name: crsName } },
    });
  }

  it.each(['EPSG:26913', 'urn:ogc:def:crs:EPSG::26913', 'urn:ogc:def:crs:EPSG:6.3:32613'])(
    'reprojects from %s',
    async (crsName) => {
      await importPlaces(formatUtmCollection(crsName));

      expect(await listPlaces()).toMatchObject([EXPECTED_UTM_PLACE]);
    },
  );

  it('fails on an unknown coordinate system', async () => {
    await expect(importPlaces(formatUtmCollection('County grid'))).rejects.toThrow(
      'coordinate system "County grid" is unknown',
    );
  });
});
