import type { ReactElement } from 'react';
import { Icon, Row, Text } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import { formatNameWithStatus, type RosterEntry } from '@/hooks/useRoster';
import { createThemedStyles, radius, spacing } from '@/theme';

interface StudentPillsProps {
  entries: readonly RosterEntry[];
  checkedIds?: readonly string[];
  /** What the check mark means, for screen readers. */
  checkedLabel?: string;
}

/** A read-only list of names, in which excused and absent students are greyed out and labelled. */
export function StudentPills({
  entries,
  checkedIds,
  checkedLabel,
}: StudentPillsProps): ReactElement {
  const styles = useStyles();
  const { t } = useLocale();
  return (
    <Row wrap role="list" style={styles.list}>
      {entries.map(({ student, name, status }) => {
        const isPresent = status === 'present';
        const isChecked = isPresent && checkedIds?.includes(student.id);
        const text = formatNameWithStatus({ name, status }, { t });
        const presentColor = isChecked ? 'team' : 'text';
        return (
          <Row
            key={student.id}
            accessible
            role="listitem"
            aria-label={isChecked ? `${name}, ${checkedLabel}` : text}
            aria-disabled={!isPresent}
            gap="xs"
            style={[styles.pill, !isPresent && styles.unavailable]}
          >
            {isChecked && <Icon name="check" size={14} color="team" />}
            <Text variant="label" color={isPresent ? presentColor : 'textSecondary'}>
              {text}
            </Text>
          </Row>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { gap: 6 },
  pill: {
    minHeight: 30,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.control,
    backgroundColor: colors.control,
  },
  unavailable: {
    backgroundColor: 'transparent',
    borderColor: colors.border,
    borderStyle: 'dashed',
  },
}));
