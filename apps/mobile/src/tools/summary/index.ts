import { ENGAGEMENT_KEYS, type ResultOf } from '@chalkline/domain';
import { getEngagementOption } from '@/components/feedback';
import type { ResultDefinition } from '../types';
import { SummaryEditorSheet } from './SummaryEditorSheet';

/** The session summary has no tile: its screen belongs to the session. */
export const summaryResult: ResultDefinition<ResultOf<'summary'>> = {
  tool: 'summary',
  icon: 'message-star-outline',
  tone: 'success',
  getName: ({ t }) => t('summary.name'),
  describe: ({ payload }, locale) => ({
    title: getEngagementOption(payload.level, locale).label,
    detail: payload.note ?? undefined,
    value: `${payload.level}/${ENGAGEMENT_KEYS.length}`,
  }),
  getNumericValue: (result) => result.payload.level,
  getNumericUnit: () => 'level',
  EditorSheet: SummaryEditorSheet,
};
