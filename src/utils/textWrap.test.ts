import { wrapText } from './textWrap';

const isFitting = (line: string) => line.length <= 10;

it.each([
  ['keeps a short text on one line', 'Bear Lake', ['Bear Lake']],
  ['breaks at the last space that fits', 'Mosca Pass Trail', ['Mosca Pass', 'Trail']],
  ['splits a word that is longer than a line', 'Papahanaumokuakea', ['Papahanaum', 'okuakea']],
  ['ends excess text with an ellipsis', 'Great Sand Dunes Overlook', ['Great Sand', 'Dunes Ove…']],
])('%s', (_title, text, expectedLines) => {
  expect(wrapText(text, 2, isFitting)).toEqual(expectedLines);
});
