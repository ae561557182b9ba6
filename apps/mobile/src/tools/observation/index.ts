import { calculateObservationScore, usesStars, type ResultOf } from '@chalkline/domain';
import type { InstanceOf, ResultDefinition, ToolDefinition } from '../types';
import { ObservationEditorSheet } from './ObservationEditorSheet';
import { formatMark, formatObservationScore, getObservationTitle } from './observationFormat';
import { buildObservationReport } from './observationReports';
import { ObservationScreen } from './ObservationScreen';

const observationResult: ResultDefinition<ResultOf<'observation'>> = {
  tool: 'observation',
  icon: 'clipboard-check-outline',
  tone: 'info',
  getName: ({ t }) => t('observation.name'),
  describe: ({ payload }, locale) => ({
    title: getObservationTitle(payload, locale),
    detail: payload.marks
      .map(({ label, value }) => `${label}\u00A0${formatMark(value, payload.mode)}`)
      .join(' · '),
    value: formatObservationScore(payload, locale),
  }),
  getNumericValue: ({ payload }) => calculateObservationScore(payload),
  getNumericUnit: ({ payload }) => (usesStars(payload.mode) ? 'stars' : 'ticks'),
  EditorSheet: ObservationEditorSheet,
};

export const observationTool: ToolDefinition<InstanceOf<'observation'>> = {
  id: 'observation',
  icon: 'clipboard-check-outline',
  tone: 'info',
  getName: ({ t }) => t('observation.name'),
  getInstanceTitle: (instance, locale) => getObservationTitle(instance.settings, locale),
  Screen: ObservationScreen,
  buildReport: buildObservationReport,
  getCombinedReportLabels: ({ t }) => ({
    button: t('observation.printAll'),
    title: t('observation.allTitle'),
  }),
  result: observationResult,
};
