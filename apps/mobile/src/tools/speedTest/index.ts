import { buildBeepSchedule, isProgressive, type ResultOf } from '@chalkline/domain';
import { joinNames } from '@/hooks/useRoster';
import { formatDistance, formatSpeed } from '../shared';
import type { ResultDefinition, ToolDefinition } from '../types';
import { MasEditorSheet } from './MasEditorSheet';
import { formatMasDetail } from './masFormat';
import { buildSpeedTestReport } from './speedTestReport';
import { SpeedTestScreen } from './SpeedTestScreen';
import { filterUnfinishedStudents, type SpeedTestInstance } from './speedTestSettings';

const masResult: ResultDefinition<ResultOf<'mas'>> = {
  tool: 'mas',
  icon: 'run-fast',
  tone: 'accent',
  getName: ({ t }) => t('speedTest.mas'),
  describe: ({ payload }, locale) => ({
    title: locale.t(`speedTest.protocols.${payload.protocol}`),
    detail: formatMasDetail(payload, locale),
    value: formatSpeed(payload.masKmh, locale),
  }),
  getNumericValue: (result) => result.payload.masKmh,
  getNumericUnit: () => 'kmh',
  EditorSheet: MasEditorSheet,
};

/** Stands in the folder until the timed run's distance is entered. */
export const lapTallyResult: ResultDefinition<ResultOf<'lapTally'>> = {
  tool: 'lapTally',
  icon: 'run-fast',
  tone: 'accent',
  getName: ({ t }) => t('speedTest.countedLaps'),
  describe: ({ payload }, locale) => ({
    title: locale.t('speedTest.countedLaps'),
    detail: locale.t('speedTest.countedLapsHint', {
      distance: formatDistance(payload.lapDistanceM, locale),
    }),
    value: locale.t('tools.lapCount', { count: payload.lapCount }),
  }),
  getNumericValue: (result) => result.payload.lapCount,
  getNumericUnit: () => 'laps',
};

export const speedTestTool: ToolDefinition<SpeedTestInstance> = {
  id: 'speedTest',
  icon: 'run-fast',
  tone: 'accent',
  getName: ({ t }) => t('speedTest.name'),
  getInstanceTitle: ({ settings }, { t }) => t(`speedTest.protocols.${settings.protocol}`),
  Screen: SpeedTestScreen,
  getSoundSchedule: ({ protocol }) => ({
    beeps: buildBeepSchedule(protocol),
    isCountdown: !isProgressive(protocol),
  }),
  describeUnfinished({ roster, instance, results, locale }) {
    const students = filterUnfinishedStudents(roster, instance.settings, results);
    const names = joinNames(students);
    return names ? locale.t('speedTest.unfinishedNames', { names }) : null;
  },
  buildReport: buildSpeedTestReport,
  result: masResult,
};
