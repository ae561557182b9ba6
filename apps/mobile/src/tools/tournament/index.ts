import type { ResultOf } from '@chalkline/domain';
import type { InstanceOf, ResultDefinition, ToolDefinition } from '../types';
import { formatPoolName } from './tournamentFormat';
import { buildTournamentReport } from './tournamentReport';
import { TournamentScreen } from './TournamentScreen';

const tournamentResult: ResultDefinition<ResultOf<'tournament'>> = {
  tool: 'tournament',
  icon: 'tournament',
  tone: 'team',
  getName: ({ t }) => t('tournament.name'),
  describe({ payload }, locale) {
    const { t } = locale;
    const details = [
      t(`tournament.formats.${payload.format}`),
      payload.poolIndex != null && formatPoolName(payload.poolIndex, locale),
      payload.teamName,
    ];
    return {
      title: t('tournament.name'),
      detail: details.filter(Boolean).join(' · '),
      value: t('common.rankOf', {
        rank: locale.formatRank(payload.rank),
        total: payload.teamCount,
      }),
    };
  },
  getNumericValue: (result) => result.payload.rank,
  getNumericUnit: () => 'rank',
};

export const tournamentTool: ToolDefinition<InstanceOf<'tournament'>> = {
  id: 'tournament',
  icon: 'tournament',
  tone: 'team',
  getName: ({ t }) => t('tournament.name'),
  getInstanceTitle: ({ settings }, { t }) => t(`tournament.formats.${settings.format}`),
  Screen: TournamentScreen,
  buildReport: buildTournamentReport,
  result: tournamentResult,
};
