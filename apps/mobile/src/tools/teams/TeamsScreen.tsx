import type { ReactElement } from 'react';
import { TeamBoard } from './TeamBoard';
import { TeamsSetup } from './TeamsSetup';
import type { TeamsContext } from './useTeamActions';

export function TeamsScreen({ context }: { context: TeamsContext }): ReactElement {
  return context.instance ? (
    <TeamBoard context={context} settings={context.instance.settings} />
  ) : (
    <TeamsSetup context={context} />
  );
}
