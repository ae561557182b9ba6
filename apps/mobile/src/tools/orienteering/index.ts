import type { ResultRow } from '@chalkline/api';
import {
  filterResults,
  findUnfinishedRun,
  getOrienteeringScore,
  listDeadlineOffsetsS,
  rankOrienteering,
  START_SIGNAL,
  summarizeRuns,
  type Beep,
  type SoundSchedule,
} from '@chalkline/domain';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { joinNames } from '@/hooks/useRoster';
import type { InstanceOf, ResultDefinition, ToolDefinition } from '../types';
import type { OrienteeringSettings } from './eventSetup';
import { formatOutcome, formatScore } from './orienteeringFormat';
import { buildOrienteeringReport } from './orienteeringReport';
import { OrienteeringScreen } from './OrienteeringScreen';
import { getParticipantId, pickParticipantResults, type OrienteeringResult } from './participants';
import { RunSheet } from './RunSheet';

/** The alarms are part of the track, which keeps playing while a locked phone stops JavaScript. */
function buildSoundSchedule(
  { timeLimitS }: OrienteeringSettings,
  results: readonly ResultRow[],
): SoundSchedule {
  if (!timeLimitS) return START_SIGNAL;
  const alarms = listDeadlineOffsetsS(filterResults(results, 'orienteering'), timeLimitS).map(
    (offsetS): Beep => ({ offsetS, kind: 'timeLimit' }),
  );
  return alarms.length > 0 ? { beeps: [...START_SIGNAL.beeps, ...alarms] } : START_SIGNAL;
}

// Memoized, because printing a class's folders asks for the same ranking once for each student.
const rankInstanceResults = weakMapMemoize((results: readonly ResultRow[]) =>
  rankOrienteering(pickParticipantResults(results)),
);

const orienteeringResult: ResultDefinition<OrienteeringResult> = {
  tool: 'orienteering',
  icon: 'compass-outline',
  tone: 'accent',
  getName: ({ t }) => t('orienteering.name'),
  describe(result, locale, instanceResults) {
    const { t } = locale;
    const { payload } = result;
    const ranking = rankInstanceResults(instanceResults);
    const rank = ranking.find(
      ({ item }) => getParticipantId(item) === getParticipantId(result),
    )?.rank;
    const details = [
      payload.teamName,
      rank && t('common.rankOf', { rank: locale.formatRank(rank), total: ranking.length }),
      formatOutcome(summarizeRuns(payload), locale),
    ];
    return {
      title: `${t('orienteering.name')} · ${t(`orienteering.modes.${payload.mode}`)}`,
      detail: details.filter(Boolean).join(' · '),
      value: formatScore(payload, locale),
    };
  },
  getNumericValue: ({ payload }) => getOrienteeringScore(payload),
  getNumericUnit: ({ payload }) => (payload.mode === 'relayScore' ? 'points' : 'controls'),
  EditorSheet: RunSheet,
};

export const orienteeringTool: ToolDefinition<InstanceOf<'orienteering'>> = {
  id: 'orienteering',
  icon: 'compass-outline',
  tone: 'accent',
  getName: ({ t }) => t('orienteering.name'),
  getInstanceTitle: ({ settings }, { t }) => t(`orienteering.modes.${settings.mode}`),
  Screen: OrienteeringScreen,
  getResultSoundSchedule: buildSoundSchedule,
  describeUnfinished({ roster, results, locale }) {
    const studentIds = filterResults(results, 'orienteering')
      .filter(({ payload }) => findUnfinishedRun(payload))
      .map(({ studentId }) => studentId);
    const students = roster.filter(({ student }) => studentIds.includes(student.id));
    const names = joinNames(students);
    return names ? locale.t('orienteering.unfinishedNames', { names }) : null;
  },
  buildReport: buildOrienteeringReport,
  result: orienteeringResult,
};
