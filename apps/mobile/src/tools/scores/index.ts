import { filterResults, type ResultOf } from '@chalkline/domain';
import type { InstanceOf, ResultDefinition, ToolDefinition } from '../types';
import { ScoreEditorSheet } from './ScoreEditorSheet';
import { findRank, formatScore, getScoreTitle } from './scoreFormat';
import { buildScoresReport } from './scoresReport';
import { ScoresScreen } from './ScoresScreen';

const scoreResult: ResultDefinition<ResultOf<'score'>> = {
  tool: 'score',
  icon: 'podium',
  tone: 'info',
  getName: ({ t }) => t('scores.name'),
  describe(result, locale, instanceResults) {
    const position = findRank(result, filterResults(instanceResults, 'score'));
    const rankText =
      position &&
      locale.t('common.rankOf', { rank: locale.formatRank(position.rank), total: position.total });
    return {
      title: getScoreTitle(result.payload, locale),
      detail: [result.payload.teamName, rankText].filter(Boolean).join(' · ') || undefined,
      value: formatScore(result.payload.value, result.payload.unit, locale),
    };
  },
  getNumericValue: (result) => result.payload.value,
  getNumericUnit: (result) => result.payload.unit,
  EditorSheet: ScoreEditorSheet,
};

export const scoresTool: ToolDefinition<InstanceOf<'scores'>> = {
  id: 'scores',
  icon: 'podium',
  tone: 'info',
  getName: ({ t }) => t('scores.name'),
  getInstanceTitle: (instance, locale) => getScoreTitle(instance.settings, locale),
  Screen: ScoresScreen,
  buildReport: buildScoresReport,
  result: scoreResult,
};
