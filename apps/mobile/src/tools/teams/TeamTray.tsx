import type { TeamRow } from '@chalkline/api';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Column, IconButton, Row, Text } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import { TeamChip } from './TeamChip';
import type { MemberDrag } from './useMemberDrag';

interface TeamTrayProps {
  studentName: string;
  /** The teams that the student can move to. */
  teams: readonly TeamRow[];
  drag: MemberDrag;
  onSelect: (teamId: string) => void;
  onCancel: () => void;
}

/** Replaces the footer while a student is selected or dragged, so no team is out of reach. */
export function TeamTray({
  studentName,
  teams,
  drag,
  onSelect,
  onCancel,
}: TeamTrayProps): ReactElement {
  const { t } = useLocale();
  return (
    <Column fill gap="sm">
      <Row>
        <Column fill>
          <Text aria-live="polite" variant="label">
            {t(drag.draggedEntry ? 'teams.dropHint' : 'teams.moveHint', { name: studentName })}
          </Text>
        </Column>
        {!drag.draggedEntry && (
          <IconButton icon="close" variant="plain" label={t('common.cancel')} onPress={onCancel} />
        )}
      </Row>
      <Row wrap gap="xs">
        {teams.map((team) => (
          <View key={team.id} ref={drag.registerTarget(team.id, 'tray')} collapsable={false}>
            <TeamChip
              aria-label={t('teams.moveTo', { team: team.name })}
              team={team}
              isHighlighted={drag.hoveredTeamId === team.id}
              onPress={() => onSelect(team.id)}
            />
          </View>
        ))}
      </Row>
    </Column>
  );
}
