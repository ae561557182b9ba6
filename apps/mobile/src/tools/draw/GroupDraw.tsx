import { drawGroups } from '@chalkline/domain';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSheets } from '@/components/sheets';
import { useToast } from '@/components/ToastHost';
import { Banner, Button, EmptyState, Field, ListCard, Stepper, Text } from '@/components/ui';
import { UndoButton } from '@/components/UndoButton';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useLocale } from '@/hooks/useLocale';
import { filterPresent, listStudentIds } from '@/hooks/useRoster';
import { undoStackCleared } from '@/state/undoSlice';
import { spacing } from '@/theme';
import {
  buildTeamChanges,
  formatGroupSize,
  getPresentMembers,
  StudentPills,
  TeamCard,
  TeamGrid,
  ToolScreen,
  useInstanceTeams,
  useToolWriter,
  type TeamInput,
} from '../shared';
import { buildGroupTeams, getDrawSettings, type DrawContext } from './drawSettings';

const MIN_GROUP_COUNT = 2;
const MAX_GROUP_COUNT = 20;
const REVEAL_INTERVAL_MS = 40;

interface GroupDrawProps {
  context: DrawContext;
  modeControl: ReactNode;
}

function serializeMembers(teams: readonly TeamInput[]): string {
  return teams.map((team) => team.studentIds.join()).join(';');
}

export function GroupDraw({ context, modeControl }: GroupDrawProps): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const sheets = useSheets();
  const showToast = useToast();
  const dispatch = useAppDispatch();
  const writer = useToolWriter(context);
  const savedTeams = useInstanceTeams(context);
  const { roster, instance, instanceId } = context;
  const settings = getDrawSettings(context);
  const { groupCount } = settings;
  const groups = instance ? buildGroupTeams(instance, locale) : [];
  const presentIds = listStudentIds(filterPresent(roster));
  const hasTooFewStudents = presentIds.length < groupCount;
  const isSaved = serializeMembers(groups) === serializeMembers(savedTeams);
  const groupedEntries = groups.flatMap((group) => getPresentMembers(group, roster));
  const ungroupedEntries = roster.filter((entry) =>
    groups.length > 0 ? !groupedEntries.includes(entry) : entry.status !== 'present',
  );

  const recordDraw = (): void =>
    writer.record(t('draw.undoDraw'), [
      writer.buildInstanceChange({
        settings: { ...settings, groups: drawGroups(presentIds, groupCount) },
      }),
    ]);

  const saveAsTeams = async (): Promise<void> => {
    const isConfirmed =
      savedTeams.length === 0 ||
      (await sheets.confirm({
        title: t('draw.replaceTitle'),
        message: t('draw.replaceMessage'),
        confirmLabel: t('draw.replace'),
      }));
    if (!isConfirmed) return;
    const removedTeams = savedTeams
      .filter((team) => !groups.some((group) => group.id === team.id))
      .map((team) => ({ ...team, deleted: true }));
    writer.write(buildTeamChanges([...groups, ...removedTeams]));
    // Undoing the first draw would delete the instance, through which the teams are found.
    dispatch(undoStackCleared(instanceId));
    showToast(t('draw.savedMessage'));
  };

  const renderGroup = (group: TeamInput, index: number): ReactElement => {
    const members = getPresentMembers(group, roster);
    return (
      <TeamCard key={group.id} team={group} playerCount={members.length}>
        <Animated.View
          key={group.studentIds.join()}
          entering={FadeIn.delay(index * REVEAL_INTERVAL_MS).duration(200)}
          style={styles.members}
        >
          {members.map(({ student, name }) => (
            <Text key={student.id} variant="heading">
              {name}
            </Text>
          ))}
        </Animated.View>
      </TeamCard>
    );
  };

  return (
    <ToolScreen
      context={context}
      title={t('draw.title')}
      isWide
      hidesExport={groups.length === 0}
      footer={
        <>
          <UndoButton scopeId={instanceId} />
          <Button
            fill
            icon="dice-multiple-outline"
            label={t(groups.length > 0 ? 'draw.drawAgain' : 'draw.drawGroups')}
            disabled={hasTooFewStudents}
            onPress={recordDraw}
          />
        </>
      }
    >
      {modeControl}
      <ListCard>
        <Stepper
          label={t('draw.groupCount')}
          hint={formatGroupSize(presentIds.length, groupCount, locale)}
          value={groupCount}
          min={MIN_GROUP_COUNT}
          max={MAX_GROUP_COUNT}
          onChange={(count) =>
            writer.write([
              writer.buildInstanceChange({ settings: { ...settings, groupCount: count } }),
            ])
          }
        />
      </ListCard>
      {hasTooFewStudents && (
        <Banner tone="danger" message={t('draw.tooFewStudents', { groupCount })} />
      )}
      {groups.length === 0 ? (
        <EmptyState
          icon="dice-multiple-outline"
          tone="team"
          title={t('draw.noGroupsTitle')}
          message={t('draw.noGroupsMessage')}
        />
      ) : (
        <>
          <Button
            isCompact
            variant="secondary"
            icon={isSaved ? 'check' : 'tshirt-crew-outline'}
            label={t(isSaved ? 'draw.savedAsTeams' : 'draw.saveAsTeams')}
            disabled={isSaved}
            onPress={() => void saveAsTeams()}
          />
          <TeamGrid>{groups.map(renderGroup)}</TeamGrid>
        </>
      )}
      {ungroupedEntries.length > 0 && (
        <Field label={t('draw.notDrawn')}>
          <StudentPills entries={ungroupedEntries} />
        </Field>
      )}
    </ToolScreen>
  );
}

const styles = StyleSheet.create({
  members: { gap: 6, paddingHorizontal: 6, paddingBottom: spacing.xs },
});
