import type { TeamRow } from '@chalkline/api';
import { findExcludedPairs } from '@chalkline/domain';
import type { ReactElement } from 'react';
import { useSheets } from '@/components/sheets';
import { Banner, Button, IconButton, Row } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import { useReportExport } from '@/hooks/useReportExport';
import { filterPresent } from '@/hooks/useRoster';
import { getUnassignedStudents } from '../shared';
import { getLineups, type TeamsSettings } from './lineups';
import { ModeControl } from './ModeControl';
import { TeamOptionsSheet } from './TeamOptions';
import { useTeamActions, type TeamsContext } from './useTeamActions';

interface TeamToolbarProps {
  context: TeamsContext;
  settings: TeamsSettings;
  teams: readonly TeamRow[];
}

/** The controls and notices above the team cards. */
export function TeamToolbar({ context, settings, teams }: TeamToolbarProps): ReactElement {
  const { t } = useLocale();
  const sheets = useSheets();
  const { openExportMenu } = useReportExport();
  const actions = useTeamActions(context, settings);
  const { roster, session, buildReport } = context;
  const lateArrivals = filterPresent(getUnassignedStudents(teams, roster));
  const excludedPairCount = getLineups(teams, roster).flatMap(findExcludedPairs).length;

  const openOptions = (): void =>
    sheets.open(
      <TeamOptionsSheet
        session={session}
        balanceSexes={settings.balanceSexes ?? false}
        onBalanceSexesChange={actions.setBalanceSexes}
      />,
    );

  return (
    <>
      <ModeControl
        value={settings.mode}
        onChange={(mode) => actions.build({ ...settings, mode })}
      />
      <Row>
        <Button
          fill
          isCompact
          variant="secondary"
          icon="scale-balance"
          label={t(settings.mode === 'similar' ? 'teams.optimize' : 'teams.regroup')}
          onPress={actions.optimize}
        />
        <IconButton icon="tune-variant" label={t('teams.options')} onPress={openOptions} />
        {buildReport && (
          <IconButton
            icon="printer-outline"
            label={t('common.export.open')}
            onPress={() => openExportMenu(buildReport())}
          />
        )}
      </Row>
      {lateArrivals.length > 0 && (
        <Banner
          tone="team"
          icon="account-plus-outline"
          message={t('teams.lateArrivals', {
            count: lateArrivals.length,
            name: lateArrivals[0]?.name,
          })}
          action={{ label: t('common.add'), onPress: () => actions.addLateArrivals(lateArrivals) }}
        />
      )}
      {excludedPairCount > 0 && (
        <Banner message={t('teams.pairsTogether', { count: excludedPairCount })} />
      )}
    </>
  );
}
