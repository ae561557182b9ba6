import type { StudentRow } from '@chalkline/api';
import { DEFAULT_ABILITY, MAX_FIRST_NAME_LENGTH } from '@chalkline/domain';
import { z } from 'zod';
import type { Locale } from '@/locales';

const MIN_BIRTH_YEAR = 1900;

export type StudentFields = Pick<
  StudentRow,
  'firstName' | 'lastInitial' | 'sex' | 'birthYear' | 'ability'
>;

/** The form's state, in which the year is the typed text. */
export type StudentValues = Omit<StudentFields, 'birthYear'> & { birthYear: string };

export function toStudentValues(student: Partial<StudentFields> = {}): StudentValues {
  return {
    firstName: student.firstName ?? '',
    lastInitial: student.lastInitial ?? '',
    sex: student.sex ?? null,
    birthYear: String(student.birthYear ?? ''),
    ability: student.ability ?? DEFAULT_ABILITY,
  };
}

export function buildStudentSchema(
  t: Locale['t'],
  currentYear: number,
): z.ZodType<StudentFields, StudentValues> {
  const isBirthYear = (text: string): boolean =>
    /^\d{4}$/.test(text) && Number(text) >= MIN_BIRTH_YEAR && Number(text) <= currentYear;
  return z.object({
    firstName: z
      .string()
      .trim()
      .min(1, t('students.errors.firstNameRequired'))
      .max(
        MAX_FIRST_NAME_LENGTH,
        t('students.errors.firstNameTooLong', { max: MAX_FIRST_NAME_LENGTH }),
      ),
    lastInitial: z
      .string()
      .trim()
      .toUpperCase()
      .regex(/^\p{L}?$/u, t('students.errors.lastInitial')),
    sex: z.enum(['F', 'M', 'other']).nullable(),
    birthYear: z
      .string()
      .trim()
      .refine(
        (text) => text === '' || isBirthYear(text),
        t('students.errors.birthYear', { min: MIN_BIRTH_YEAR, max: currentYear }),
      )
      .transform((text) => (text === '' ? null : Number(text))),
    ability: z.number(),
  });
}
