import type { TeamRow } from '@chalkline/api';
import type { ReactElement } from 'react';
import { Text, Touchable } from '@/components/ui';
import type { TouchableProps } from '@/components/ui/Touchable';
import { createThemedStyles, radius, sizes, spacing } from '@/theme';
import { BibIcon } from '../shared';

interface TeamChipProps extends TouchableProps {
  team: Pick<TeamRow, 'name' | 'color'>;
  isHighlighted: boolean;
}

export function TeamChip({ team, isHighlighted, ...props }: TeamChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={team.name}
      {...props}
      style={[styles.chip, isHighlighted && styles.highlighted]}
    >
      <BibIcon team={team} size={16} />
      <Text variant="label" numberOfLines={1} style={styles.name}>
        {team.name}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    minHeight: sizes.target,
    paddingHorizontal: 6,
    minWidth: 74,
    justifyContent: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    borderRadius: radius.md,
    borderWidth: 2,
    borderColor: colors.control,
    backgroundColor: colors.control,
  },
  highlighted: { borderColor: colors.text },
  name: { maxWidth: 110 },
}));
