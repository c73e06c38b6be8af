import { canMean, searchCurrencies } from '@/domain/currency';
import { cleanName, cleanNote, nameError, noteTooLong, shortened } from '@/domain/text';

const FAMILY = '👨‍👩‍👧';

test('limits count characters as people do', () => {
  expect([0, 40, 41].map((count) => nameError(FAMILY.repeat(count)))).toEqual(['empty', null, 'tooLong']);
  expect([200, 201].map((count) => noteTooLong(FAMILY.repeat(count)))).toEqual([false, true]);
  expect(shortened(FAMILY.repeat(4), 3)).toBe(`${FAMILY}${FAMILY}…`);
});

test('a name is one line, a note keeps its lines, and neither keeps half an emoji', () =>
  expect([cleanName, cleanNote].map((clean) => clean(' a\ud83d\n b '))).toEqual(['a b', 'a\n b']));

test('a currency is found by its name, and a symbol means only its own currencies', () => {
  expect(searchCurrencies('swiss').map(({ code }) => code)).toEqual(['CHF']);
  expect(['USD', 'CAD', 'EUR'].filter((code) => canMean('$', code))).toEqual(['USD', 'CAD']);
});
