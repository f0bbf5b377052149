export interface MapCredit {
  subject: string;
  author: string;
  license: string;
}

/** The short form that every map shows. */
export const MAP_ATTRIBUTION = '© OpenStreetMap · GeoNames · Natural Earth';

export const mapCredits: readonly MapCredit[] = [
  {
    subject: 'Coasts and lakes',
    author: '© OpenStreetMap contributors, through geo-maps',
    license: 'ODbL 1.0, openstreetmap.org/copyright',
  },
  { subject: 'Town names', author: 'GeoNames', license: 'CC BY 4.0' },
  {
    subject: 'Relief, rivers and national borders',
    author: 'Natural Earth',
    license: 'Public domain',
  },
  {
    subject: 'Vegetation and snow',
    author: 'NASA Earth Observatory, Blue Marble',
    license: 'Public domain',
  },
  { subject: 'States and counties', author: 'US Census Bureau', license: 'Public domain' },
  {
    subject: 'Sangre de Cristo elevation',
    author: 'University Corporation for Atmospheric Research',
    license: 'BSD-style license',
  },
  {
    subject: 'Map lettering',
    author: 'The National Park Project Authors',
    license: 'SIL Open Font License 1.1',
  },
];
