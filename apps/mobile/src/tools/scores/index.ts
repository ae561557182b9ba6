import { filterResults, type ResultOf } from '@chalkline/domain';
import type { InstanceOf, ResultDefinition, ToolDefinition } from '../types';
import { ScoreEditorSheet } from './ScoreEditorSheet';
import { formatScore, getScoreTitle, rankResults } from './scoreFormat';
import { buildScoresReport } from './scoresReport';
import { ScoresScreen } from './ScoresScreen';

const scoreResult: ResultDefinition<ResultOf<'score'>> = {
  tool: 'score',
  icon: 'podium',
  tone: 'info',
  getName: ({ t }) => t('scores.name'),
  describe(result, locale, instanceResults) {
    const ranking = rankResults(filterResults(instanceResults, 'score'), result.payload.direction);
    const rank = ranking.find(({ item }) => item.id === result.id)?.rank;
    return {
      title: getScoreTitle(result.payload, locale),
      detail:
        rank === undefined
          ? undefined
          : locale.t('common.rankOf', { rank: locale.formatRank(rank), total: ranking.length }),
      value: formatScore(result.payload.value, result.payload.unit, locale),
    };
  },
  getNumericValue: (result) => result.payload.value,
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
