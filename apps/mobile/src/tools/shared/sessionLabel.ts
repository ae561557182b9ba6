import type { Locale } from '@/locales';
import type { SessionContext } from '../types';

type LabelledSession = Pick<SessionContext, 'classRow' | 'session'>;

/** "5e B · Middle distance" */
export function formatSessionLabel({ classRow, session }: LabelledSession): string {
  return session.activity ? `${classRow.name} · ${session.activity}` : classRow.name;
}

/** "5e B · Middle distance · 11 January 2027" */
export function formatReportSubtitle(source: LabelledSession & { locale: Locale }): string {
  return `${formatSessionLabel(source)} · ${source.locale.formatDate(source.session.date, 'long')}`;
}
