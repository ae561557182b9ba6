import { expect, test } from 'vitest';
import { applyKeypadKey, parseKeypadInput } from './keypadInput';

test.each([
  ['12.4', 12.4],
  ['1:05.3', 65.3],
  ['3.', 3],
  ['0', 0],
])('parseKeypadInput(%s) is %d', (text, expected) => {
  expect(parseKeypadInput(text)).toBe(expected);
});

test.each(['', '1:75', '1:5', '1:'])('parseKeypadInput rejects "%s"', (text) => {
  expect(parseKeypadInput(text)).toBeNull();
});

test('a leading decimal separator gains a zero', () => {
  expect(applyKeypadKey('', '.', 'decimal')).toBe('0.');
});

test('a second decimal separator is ignored', () => {
  expect(applyKeypadKey('3.8', '.', 'decimal')).toBe('3.8');
});
