import { z } from 'zod';
import type { Locale } from '@/locales';

export const MAX_CLASS_TEXT_LENGTH = 40;

export interface ClassValues {
  name: string;
  level: string;
  schoolYear: string;
}

export function buildClassSchema(t: Locale['t']): z.ZodType<ClassValues, ClassValues> {
  const text = z
    .string()
    .trim()
    .max(MAX_CLASS_TEXT_LENGTH, t('classes.form.tooLong', { max: MAX_CLASS_TEXT_LENGTH }));
  return z.object({
    name: text.min(1, t('classes.form.nameRequired')),
    level: text,
    schoolYear: z.string(),
  });
}
