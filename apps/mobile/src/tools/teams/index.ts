import { buildTeamsReport, selectInstanceTeams } from '../shared';
import type { InstanceOf, ToolDefinition } from '../types';
import { TeamsScreen } from './TeamsScreen';

export const teamsTool: ToolDefinition<InstanceOf<'teams'>> = {
  id: 'teams',
  icon: 'account-group',
  tone: 'team',
  getName: ({ t }) => t('teams.name'),
  getInstanceTitle: ({ settings }, { t }) =>
    t('savedTeams.teamCount', { count: settings.teamCount }),
  Screen: TeamsScreen,
  buildReport: (source) =>
    buildTeamsReport(
      source,
      source.locale.t('teams.name'),
      selectInstanceTeams(source.state, source.instance),
    ),
};
