import { parseTipCents } from './tipAmount';

it.each([
  ['1', 100],
  ['12.', 1200],
  ['12.5', 1250],
  ['19.99', 1999],
  [' $ 12.50 ', 1250],
  ['12,50', 1250],
  ['500', 50_000],
])('parses "%s" as %i cents', (text, expectedCents) => {
  expect(parseTipCents(text)).toBe(expectedCents);
});

it.each(['', '0.99', '500.01', '1,000', '12.345', '-5', '1e2', 'ten'])('rejects "%s"', (text) => {
  expect(parseTipCents(text)).toBeNull();
});
