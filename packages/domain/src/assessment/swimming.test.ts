import { expect, test } from 'vitest';
import {
  buildSwimPayload,
  countValidatedSteps,
  getCertificateDate,
  listValidatedSteps,
} from './swimming';

function buildSteps(stepNumbers: number[], validatedAt: string | null = '2026-12-10') {
  return stepNumbers.map((stepNo) => ({ stepNo, validatedAt }));
}

test('a revoked step is not counted', () => {
  expect(countValidatedSteps([...buildSteps([1, 2]), ...buildSteps([3], null)])).toBe(2);
});

test('two rows for one step count once', () => {
  expect(countValidatedSteps(buildSteps([4, 4]))).toBe(1);
});

test('validated steps are listed in ascending order', () => {
  expect(listValidatedSteps(buildSteps([10, 2, 1]))).toEqual([1, 2, 10]);
});

test('nine steps give no certificate date', () => {
  expect(getCertificateDate(buildSteps([1, 2, 3, 4, 5, 6, 7, 8, 9]))).toBeNull();
});

test('the certificate date is the latest validation date', () => {
  const steps = [...buildSteps([3], '2027-01-07'), ...buildSteps([1, 2, 4, 5, 6, 7, 8, 9, 10])];
  expect(getCertificateDate(steps)).toBe('2027-01-07');
});

test("a session's payload omits steps validated after its date", () => {
  const steps = [
    ...buildSteps([1], '2026-12-03'),
    ...buildSteps([2], '2026-12-10'),
    ...buildSteps([3], '2026-12-17'),
  ];
  expect(buildSwimPayload(steps, '2026-12-10')).toEqual({
    validatedSteps: [1, 2],
    sessionSteps: [2],
  });
});

test('there is no payload without a validated step', () => {
  expect(buildSwimPayload(buildSteps([1], null), '2026-12-10')).toBeNull();
});
