import type { TeamRow } from '@chalkline/api';
import { MAX_TEAM_COUNT, MIN_TEAM_COUNT } from '@chalkline/domain';
import { useRef, useState, type ComponentRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSheets } from '@/components/sheets';
import { Field, IconButton, Text } from '@/components/ui';
import { UndoDoneFooter } from '@/components/UndoDoneFooter';
import { useLocale } from '@/hooks/useLocale';
import { filterPresent, type RosterEntry } from '@/hooks/useRoster';
import { useStableCallback } from '@/hooks/useStableCallback';
import {
  getMembers,
  getUnassignedStudents,
  StudentPills,
  TeamCard,
  TeamGrid,
  ToolScreen,
  useInstanceTeams,
} from '../shared';
import type { TeamsSettings } from './lineups';
import { DragPreview, MemberRow, UnavailableMemberRow } from './MemberRow';
import { TeamEditorSheet } from './TeamEditorSheet';
import { TeamToolbar } from './TeamToolbar';
import { TeamTray } from './TeamTray';
import { useMemberDrag } from './useMemberDrag';
import { useTeamActions, type TeamsContext } from './useTeamActions';

interface TeamBoardProps {
  context: TeamsContext;
  settings: TeamsSettings;
}

export function TeamBoard({ context, settings }: TeamBoardProps): ReactElement {
  const { t } = useLocale();
  const sheets = useSheets();
  const teams = useInstanceTeams(context);
  const actions = useTeamActions(context, settings);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const moveStudent = (entry: RosterEntry, teamId: string): void => {
    setSelectedId(null);
    actions.move(entry, teamId);
  };
  const containerRef = useRef<ComponentRef<typeof View>>(null);
  const drag = useMemberDrag(containerRef, moveStudent);

  const presentEntries = filterPresent(context.roster);
  const selectedEntry = presentEntries.find((entry) => entry.student.id === selectedId);
  const movingEntry = drag.draggedEntry ?? selectedEntry;
  const destinations = movingEntry
    ? teams.filter((team) => !team.studentIds.includes(movingEntry.student.id))
    : [];
  const unavailableEntries = getUnassignedStudents(teams, context.roster).filter(
    (entry) => entry.status !== 'present',
  );

  const pressMember = useStableCallback((entry: RosterEntry): void => {
    const isSwap =
      selectedEntry && destinations.some((team) => team.studentIds.includes(entry.student.id));
    if (isSwap) actions.swap(selectedEntry, entry);
    setSelectedId(isSwap || entry === selectedEntry ? null : entry.student.id);
  });

  const openEditor = (team: TeamRow): void =>
    sheets.open(
      <TeamEditorSheet team={team} onSave={(name, color) => actions.edit(team, name, color)} />,
    );

  const renderTeam = (team: TeamRow): ReactElement => {
    const members = getMembers(team, context.roster);
    const presentMembers = filterPresent(members);
    return (
      <TeamCard
        key={team.id}
        ref={drag.registerTarget(team.id, 'cards')}
        team={team}
        playerCount={presentMembers.length}
        isHighlighted={drag.hoveredTeamId === team.id}
        action={
          selectedEntry && destinations.includes(team)
            ? {
                label: t('teams.moveTo', { team: team.name }),
                icon: 'tray-arrow-down',
                onPress: () => moveStudent(selectedEntry, team.id),
              }
            : {
                label: t('teams.editTeam', { team: team.name }),
                icon: 'pencil-outline',
                onPress: () => openEditor(team),
              }
        }
      >
        {presentMembers.map((entry) => (
          <MemberRow
            key={entry.student.id}
            entry={entry}
            isSelected={entry === selectedEntry}
            isDragged={entry.student.id === drag.draggedEntry?.student.id}
            dragControls={drag.controls}
            onPress={pressMember}
          />
        ))}
        {members
          .filter((entry) => entry.status !== 'present')
          .map((entry) => (
            <UnavailableMemberRow key={entry.student.id} entry={entry} />
          ))}
      </TeamCard>
    );
  };

  const { teamCount } = settings;
  const headerActions = (
    <>
      <IconButton
        icon="minus"
        label={t('teams.removeTeam')}
        disabled={teamCount <= MIN_TEAM_COUNT}
        onPress={() => actions.build({ ...settings, teamCount: teamCount - 1 })}
      />
      <IconButton
        icon="plus"
        label={t('teams.addTeam')}
        disabled={teamCount >= MAX_TEAM_COUNT}
        onPress={() => actions.build({ ...settings, teamCount: teamCount + 1 })}
      />
      <IconButton
        icon="shuffle-variant"
        label={t('teams.shuffle')}
        onPress={() => actions.build(settings)}
      />
    </>
  );

  const footer = movingEntry ? (
    <TeamTray
      studentName={movingEntry.name}
      teams={destinations}
      drag={drag}
      onSelect={(teamId) => moveStudent(movingEntry, teamId)}
      onCancel={() => setSelectedId(null)}
    />
  ) : (
    <UndoDoneFooter scopeId={context.instanceId} />
  );

  return (
    <View ref={containerRef} collapsable={false} style={styles.container}>
      <ToolScreen
        context={context}
        title={t('savedTeams.teamCount', { count: teamCount })}
        overline={t('attendance.counts.present', { count: presentEntries.length })}
        isWide
        hidesExport
        actions={headerActions}
        footer={footer}
      >
        <TeamToolbar context={context} settings={settings} teams={teams} />
        <TeamGrid>{teams.map(renderTeam)}</TeamGrid>
        {unavailableEntries.length > 0 && (
          <Field label={t('teams.notPlaying')}>
            <StudentPills entries={unavailableEntries} />
          </Field>
        )}
        <Text variant="caption" color="textSecondary" align="center">
          {t('teams.saved')}
        </Text>
      </ToolScreen>
      {drag.draggedEntry && <DragPreview name={drag.draggedEntry.name} drag={drag} />}
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1, overflow: 'hidden' } });
