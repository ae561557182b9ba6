import type { TeamRow } from '@chalkline/api';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, Row, Text } from '@/components/ui';
import type { typography } from '@/theme';
import { getBibFillColor, getTeamColor } from './bibColors';

interface BibIconProps {
  team: Pick<TeamRow, 'color'>;
  size?: number;
}

/** Renders nothing for a team without a bib colour. */
export function BibIcon({ team, size = 20 }: BibIconProps): ReactElement | null {
  const color = getBibFillColor(team);
  return color ? <Icon name="tshirt-crew" size={size} color={color} /> : null;
}

interface TeamLabelProps {
  team: Pick<TeamRow, 'name' | 'color'>;
  variant?: keyof typeof typography;
}

/** A team's bib and name, on one line. */
export function TeamLabel({ team, variant = 'strong' }: TeamLabelProps): ReactElement {
  return (
    <Row gap="xs" style={styles.shrinkable}>
      <BibIcon team={team} />
      <Text
        variant={variant}
        color={getTeamColor(team)}
        numberOfLines={1}
        style={styles.shrinkable}
      >
        {team.name}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ shrinkable: { flexShrink: 1 } });
