export interface MapCredit {
  subject: string;
  author: string;
  license: string;
}

/** The short form that every map shows. */
export const MAP_ATTRIBUTION = '© OpenStreetMap · GeoNames · GSHHG · NASA';

export const mapCredits: readonly MapCredit[] = [
  { subject: 'Town names', author: 'GeoNames', license: 'CC BY 4.0' },
];
