import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSheets, type MenuItem } from '@/components/sheets';
import { Avatar, Button, Card, EmptyState, ListCard, ListRow, Row } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import { useServices } from '@/hooks/useRuntime';
import type { Locale } from '@/locales';
import { spacing } from '@/theme';
import type { SessionContext } from '../../types';
import { getToolHref } from '../toolHref';
import { TeamLabel } from './TeamLabel';
import type { TeamSet, TeamSetSelection } from './teamSets';

/** Bounds the menu, since a class saves teams in most lessons of the year. */
const MAX_LISTED_SET_COUNT = 30;

function formatTeamSetDate({ instance }: TeamSet, sessionId: string, locale: Locale): string {
  return instance.sessionId === sessionId
    ? locale.t('savedTeams.thisSession', { time: locale.formatDate(instance.createdAt, 'time') })
    : locale.formatDate(instance.createdAt, 'weekday');
}

export function buildTeamSetMenuItems(
  teamSets: readonly TeamSet[],
  sessionId: string,
  locale: Locale,
  onSelect: (teamSet: TeamSet) => void,
): MenuItem[] {
  return teamSets.slice(0, MAX_LISTED_SET_COUNT).map((teamSet) => ({
    label: [
      locale.t('savedTeams.teamCount', { count: teamSet.teams.length }),
      formatTeamSetDate(teamSet, sessionId, locale),
    ].join(' · '),
    description: teamSet.teams.map((team) => team.name).join(', '),
    icon: 'tshirt-crew-outline',
    onPress: () => onSelect(teamSet),
  }));
}

interface TeamSetPickerProps {
  context: SessionContext;
  selection: TeamSetSelection;
}

/** A card that shows the selected team set and opens the others, or leads to the Teams tool. */
export function TeamSetPicker({ context, selection }: TeamSetPickerProps): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const sheets = useSheets();
  const { generateId } = useServices();
  const { teamSets, selectedSet, selectSet } = selection;
  const sessionId = context.session.id;

  const openTeamsTool = (): void => {
    selectSet();
    router.push(getToolHref(context.classRow.id, { id: generateId(), tool: 'teams', sessionId }));
  };
  const openMenu = (): void =>
    sheets.openMenu({
      title: t('savedTeams.choose'),
      items: [
        { label: t('savedTeams.buildNew'), icon: 'plus', onPress: openTeamsTool },
        ...buildTeamSetMenuItems(teamSets, sessionId, locale, selectSet),
      ],
    });

  if (!selectedSet) {
    return (
      <Card style={styles.emptyCard}>
        <EmptyState
          icon="tshirt-crew-outline"
          tone="team"
          title={t('savedTeams.emptyTitle')}
          message={t('savedTeams.emptyMessage')}
        >
          <Button variant="secondary" label={t('savedTeams.build')} onPress={openTeamsTool} />
        </EmptyState>
      </Card>
    );
  }
  return (
    <ListCard>
      <ListRow
        leading={<Avatar icon="tshirt-crew-outline" tone="team" />}
        title={t('savedTeams.teamCount', { count: selectedSet.teams.length })}
        subtitle={formatTeamSetDate(selectedSet, sessionId, locale)}
        hasChevron
        onPress={openMenu}
      />
      <Row wrap gap="md" style={styles.teams}>
        {selectedSet.teams.map((team) => (
          <TeamLabel key={team.id} team={team} />
        ))}
      </Row>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  emptyCard: { paddingVertical: 0 },
  teams: { paddingVertical: spacing.md },
});
