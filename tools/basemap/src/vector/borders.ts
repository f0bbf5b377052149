import type { Feature } from 'geojson';
import type { Inputs } from '../config';
import { createFeature, transformFeatures } from './geometry';

/** Neighboring states do not share their vertices in the county file. */
const ALIGN_NEIGHBORS = '-clean snap-interval=0.0002 gap-fill-area=10km2';

export async function createBorderFeatures({
  countryBorders,
  counties,
}: Inputs): Promise<Feature[]> {
  const levels = [
    {
      kind: 'country',
      minZoom: 0,
      lines: await transformFeatures(countryBorders, '-clip bbox=-170,5,-52,72'),
    },
    {
      kind: 'state',
      minZoom: 0,
      lines: await transformFeatures(
        counties,
        'encoding=latin1',
        '-dissolve STATE_FIPS',
        ALIGN_NEIGHBORS,
        '-innerlines',
      ),
    },
    {
      kind: 'county',
      minZoom: 7,
      lines: await transformFeatures(
        counties,
        'encoding=latin1',
        '-innerlines',
        '-simplify dp interval=80',
      ),
    },
  ];
  return levels.flatMap(({ lines, ...properties }) =>
    lines.map(({ geometry }) => createFeature(geometry, properties)),
  );
}
