import type { ClassRow } from '@chalkline/api';
import type { Locale } from '@/locales';

/** "Year 8 · 30 students" */
export function formatClassSize({ level }: ClassRow, studentCount: number, { t }: Locale): string {
  const size = t('common.studentCount', { count: studentCount });
  return level ? `${level} · ${size}` : size;
}
