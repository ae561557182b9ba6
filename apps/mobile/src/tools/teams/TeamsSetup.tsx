import { MAX_TEAM_COUNT, MIN_TEAM_COUNT } from '@chalkline/domain';
import { useState, type ReactElement } from 'react';
import { useSheets } from '@/components/sheets';
import { Avatar, Banner, Button, ListCard, ListRow, Stepper } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import { filterPresent } from '@/hooks/useRoster';
import { buildTeamSetMenuItems, formatGroupSize, ToolScreen, useTeamSets } from '../shared';
import type { TeamsSettings } from './lineups';
import { ModeControl } from './ModeControl';
import { TeamOptions } from './TeamOptions';
import { useTeamActions, type TeamsContext } from './useTeamActions';

const DEFAULT_SETTINGS: TeamsSettings = { teamCount: 4, mode: 'similar' };

export function TeamsSetup({ context }: { context: TeamsContext }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const sheets = useSheets();
  const [settings, setSettings] = useState(context.previousInstance?.settings ?? DEFAULT_SETTINGS);
  const actions = useTeamActions(context, settings);
  const reusableSets = useTeamSets(context.classRow.id).filter(
    ({ teams }) => teams.length >= MIN_TEAM_COUNT && teams.length <= MAX_TEAM_COUNT,
  );
  const { teamCount } = settings;
  const presentCount = filterPresent(context.roster).length;
  const hasTooFewStudents = presentCount < teamCount;

  const openReuseMenu = (): void =>
    sheets.openMenu({
      title: t('teams.reuse'),
      items: buildTeamSetMenuItems(reusableSets, context.session.id, locale, ({ teams }) =>
        actions.reuse(teams),
      ),
    });

  return (
    <ToolScreen
      context={context}
      title={t('teams.name')}
      overline={`${context.classRow.name} · ${t('attendance.counts.present', { count: presentCount })}`}
      footer={
        <Button
          fill
          icon="account-group"
          label={t('savedTeams.build')}
          disabled={hasTooFewStudents}
          onPress={() => actions.build(settings)}
        />
      }
    >
      <ListCard>
        <Stepper
          label={t('teams.teamCount')}
          hint={formatGroupSize(presentCount, teamCount, locale)}
          value={teamCount}
          min={MIN_TEAM_COUNT}
          max={MAX_TEAM_COUNT}
          onChange={(count) => setSettings({ ...settings, teamCount: count })}
        />
      </ListCard>
      {hasTooFewStudents && (
        <Banner
          tone="danger"
          message={t('teams.tooFewStudents', { count: presentCount, teamCount })}
        />
      )}
      <ModeControl value={settings.mode} onChange={(mode) => setSettings({ ...settings, mode })} />
      <TeamOptions
        session={context.session}
        balanceSexes={settings.balanceSexes ?? false}
        onBalanceSexesChange={(balanceSexes) => setSettings({ ...settings, balanceSexes })}
      />
      {reusableSets.length > 0 && (
        <ListCard>
          <ListRow
            leading={<Avatar icon="history" tone="team" />}
            title={t('teams.reuse')}
            subtitle={t('teams.reuseHint')}
            hasChevron
            onPress={openReuseMenu}
          />
        </ListCard>
      )}
    </ToolScreen>
  );
}
