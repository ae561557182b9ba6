import { sumCounts, type ResultOf } from '@chalkline/domain';
import type { InstanceOf, ResultDefinition, ToolDefinition } from '../types';
import { CounterEditorSheet } from './CounterEditorSheet';
import { buildCounterReport } from './counterReport';
import { CounterScreen } from './CounterScreen';

const counterResult: ResultDefinition<ResultOf<'counter'>> = {
  tool: 'counter',
  icon: 'tally-mark-5',
  tone: 'info',
  getName: ({ t }) => t('counter.name'),
  describe: ({ payload }, { t }) => ({
    title: t('counter.title'),
    detail: payload.counts.map(({ label, value }) => `${label}\u00A0${value}`).join(' · '),
    value: t('counter.actionCount', { count: sumCounts(payload.counts) }),
  }),
  getNumericValue: ({ payload }) => sumCounts(payload.counts),
  getNumericUnit: () => 'actions',
  EditorSheet: CounterEditorSheet,
};

export const counterTool: ToolDefinition<InstanceOf<'counter'>> = {
  id: 'counter',
  icon: 'tally-mark-5',
  tone: 'info',
  getName: ({ t }) => t('counter.name'),
  getInstanceTitle: ({ settings }) => settings.counters.map(({ label }) => label).join(', '),
  Screen: CounterScreen,
  buildReport: buildCounterReport,
  result: counterResult,
};
