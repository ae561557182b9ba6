import type { Schemas } from '@chalkline/api';
import type { Course, CourseControl } from './orienteeringRun';

export type CourseDefinition = Schemas['OrienteeringCourse'];

// Together these limits keep a Result, which copies each run's controls, below 64 KB.
export const MAX_CONTROL_COUNT = 30;
export const MAX_RUN_COUNT = 10;
export const MAX_CONTROL_CODE_LENGTH = 6;

const DEFAULT_COURSE_NAME = 'A';
const COURSE_NAMES = [...'ABCDEFGHIJ'];

export type ControlCodesError =
  | { kind: 'empty' | 'tooLong' | 'tooMany' }
  | { kind: 'duplicate'; code: string };

/** Expands "31-34" to four codes, at most one past the limit. Any other token is one code. */
function expandCodeRange(token: string): string[] {
  const [, firstText, lastText] = /^(\d+)[-–](\d+)$/.exec(token) ?? [];
  if (!firstText || !lastText) return [token];
  const [first, last] = [Number(firstText), Number(lastText)];
  const length = Math.min(Math.abs(last - first) + 1, MAX_CONTROL_COUNT + 1);
  return Array.from({ length }, (_, index) =>
    String(first + Math.sign(last - first) * index).padStart(
      Math.min(firstText.length, lastText.length),
      '0',
    ),
  );
}

/** Splits `text` at spaces, commas and semicolons, and expands numeric ranges. */
export function parseControlCodes(text: string): string[] {
  const tokens = text.replace(/(\d)\s*([-–])\s*(?=\d)/g, '$1$2').split(/[\s,;]+/);
  return tokens.filter(Boolean).flatMap((token) => expandCodeRange(token.toUpperCase()));
}

/** Returns why `newCodes` cannot join `existingCodes`, or null if they can. */
export function validateControlCodes(
  newCodes: readonly string[],
  existingCodes: readonly string[],
): ControlCodesError | null {
  const codes = [...existingCodes, ...newCodes];
  if (newCodes.length === 0) return { kind: 'empty' };
  if (codes.length > MAX_CONTROL_COUNT) return { kind: 'tooMany' };
  if (newCodes.some((code) => code.length > MAX_CONTROL_CODE_LENGTH)) return { kind: 'tooLong' };
  const duplicate = newCodes.find((code) => codes.indexOf(code) !== codes.lastIndexOf(code));
  return duplicate === undefined ? null : { kind: 'duplicate', code: duplicate };
}

/** Returns the courses that have a control. Without any, one course visits all `controls`. */
export function resolveCourses(
  definitions: readonly CourseDefinition[] | null | undefined,
  controls: CourseControl[],
): [Course, ...Course[]] {
  const [firstCourse, ...otherCourses] = (definitions ?? [])
    .map(({ name, controlIds }) => ({
      name,
      controls: controlIds.flatMap((id) => controls.find((control) => control.id === id) ?? []),
    }))
    .filter((course) => course.controls.length > 0);
  return [firstCourse ?? { name: DEFAULT_COURSE_NAME, controls }, ...otherCourses];
}

/** Returns the first letter that is not in `usedNames`, or undefined at the course limit. */
export function findUnusedCourseName(usedNames: readonly string[]): string | undefined {
  return COURSE_NAMES.find((name) => !usedNames.includes(name));
}
