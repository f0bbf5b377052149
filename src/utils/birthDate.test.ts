import { formatBirthDateInput, parseBirthDate } from './birthDate';

it.each(['07041990', '07/04/1990', '7/4/1990', '7-4-1990', '07.04.1990', ' 1990-07-04 '])(
  'reads "%s" as July 4, 1990',
  (text) => {
    expect(parseBirthDate(formatBirthDateInput(text))).toBe('1990-07-04');
  },
);

it('inserts slashes while digits are typed', () => {
  const text = [...'07041990'].reduce((typed, digit) => formatBirthDateInput(typed + digit), '');

  expect(text).toBe('07/04/1990');
});

it.each(['', '02/30/1990', '13/01/1990', '7/4/90'])('rejects "%s"', (text) => {
  expect(parseBirthDate(text)).toBeNull();
});
