import { describe, expect, test } from 'vitest';
import {
  MAX_CONTROL_CODE_LENGTH,
  MAX_CONTROL_COUNT,
  MAX_RUN_COUNT,
  parseControlCodes,
  resolveCourses,
  validateControlCodes,
} from './orienteeringCourses';

test.each([
  ['31 32,33; ab', ['31', '32', '33', 'AB']],
  ['31-33', ['31', '32', '33']],
  ['10 - 8', ['10', '9', '8']],
  ['08-10', ['08', '09', '10']],
  ['A-1', ['A-1']],
  ['  ', []],
])('parseControlCodes reads %j', (text, expectedCodes) => {
  expect(parseControlCodes(text)).toEqual(expectedCodes);
});

test.each([
  ['32 33', null],
  ['', { kind: 'empty' }],
  ['30-32', { kind: 'duplicate', code: '31' }],
  ['a A', { kind: 'duplicate', code: 'A' }],
  ['1234567', { kind: 'tooLong' }],
  ['100-999999999', { kind: 'tooMany' }],
])('validateControlCodes of %j beside code 31 returns %j', (text, expectedError) => {
  expect(validateControlCodes(parseControlCodes(text), ['31'])).toEqual(expectedError);
});

describe('resolveCourses', () => {
  const [first, second] = ['31', '32'].map((code) => ({ id: code, code, points: 1 }));
  const controls = [first!, second!];

  test('without definitions, one course visits every control', () => {
    expect(resolveCourses(null, controls)).toEqual([{ name: 'A', controls }]);
  });

  test('a course keeps its own order and omits deleted controls', () => {
    expect(resolveCourses([{ name: 'B', controlIds: ['32', '99', '31'] }], controls)).toEqual([
      { name: 'B', controls: [second, first] },
    ]);
  });
});

test('the largest payload fits the 64 KB limit of a row', () => {
  const id = '0'.repeat(36);
  const control = { id, code: 'É'.repeat(MAX_CONTROL_CODE_LENGTH), points: 999 };
  const run = {
    id,
    courseName: 'A',
    controls: Array(MAX_CONTROL_COUNT).fill(control),
    punches: Array(MAX_CONTROL_COUNT).fill({ control, offsetS: 12345.678 }),
    startOffsetS: 12345.678,
    finishOffsetS: 12345.678,
  };
  const json = JSON.stringify(Array(MAX_RUN_COUNT).fill(run));
  expect(new TextEncoder().encode(json).length).toBeLessThan(62_000);
});
