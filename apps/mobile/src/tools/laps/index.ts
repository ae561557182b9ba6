import { START_SIGNAL, summarizeLaps, sumLapTimes, type ResultOf } from '@chalkline/domain';
import type { InstanceOf, ResultDefinition, ToolDefinition } from '../types';
import { formatLapSummary, formatLapTime, formatPace } from './lapFormat';
import { LapSheet } from './LapSheet';
import { buildLapsReport } from './lapsReport';
import { LapsScreen } from './LapsScreen';
import { buildStudentLapBlocks, StudentLapsSection } from './studentLaps';

const lapResult: ResultDefinition<ResultOf<'lap'>> = {
  tool: 'lap',
  icon: 'flag-checkered',
  tone: 'accent',
  getName: ({ t }) => t('laps.title'),
  describe({ payload }, locale) {
    const summary = summarizeLaps(payload);
    return {
      title: formatPace(payload, locale),
      detail: formatLapSummary(summary, locale),
      value: summary.meanLap ? formatLapTime(summary.totalS, payload, locale) : '–',
    };
  },
  getNumericValue: ({ payload }) => sumLapTimes(payload.lapTimesS) || null,
  getNumericUnit: () => 'seconds',
  EditorSheet: LapSheet,
};

export const lapsTool: ToolDefinition<InstanceOf<'laps'>> = {
  id: 'laps',
  icon: 'flag-checkered',
  tone: 'accent',
  getName: ({ t }) => t('laps.name'),
  getInstanceTitle: (instance, locale) => formatPace(instance.settings, locale),
  Screen: LapsScreen,
  getSoundSchedule: () => START_SIGNAL,
  buildReport: buildLapsReport,
  result: lapResult,
  StudentSection: StudentLapsSection,
  buildStudentBlocks: buildStudentLapBlocks,
};
