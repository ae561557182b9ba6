import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { createThemedStyles, radius, sizes, spacing } from '@/theme';
import { Row } from './Flex';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
  disabled?: boolean;
}

export function Chip({
  label,
  isSelected,
  onPress,
  role = 'checkbox',
  disabled,
}: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      disabled={disabled}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected, disabled && styles.disabled]}
    >
      <Text variant="strong" color={isSelected ? 'background' : 'text'} numberOfLines={1}>
        {label}
      </Text>
    </Touchable>
  );
}

interface ChipGroupProps<Value> {
  /** Read by screen readers. */
  label: string;
  options: readonly { value: Value; label: string; disabled?: boolean }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  /** Keeps the chips on one horizontally scrolling line; by default they wrap. */
  isScrollable?: boolean;
}

/** A single choice among any number of options. */
export function ChipGroup<Value extends string | number | null>({
  label,
  options,
  value,
  onChange,
  isScrollable,
}: ChipGroupProps<Value>): ReactElement {
  const styles = useStyles();
  const group = (
    <Row role="radiogroup" aria-label={label} wrap={!isScrollable}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          disabled={option.disabled}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
  if (!isScrollable) return group;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.scrollContent}
    >
      {group}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    minHeight: sizes.target,
    minWidth: sizes.target,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.pill,
    backgroundColor: colors.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selected: { backgroundColor: colors.text },
  disabled: { opacity: 0.4 },
  // The negative margin lets the chips scroll under the screen's padding.
  scroll: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  scrollContent: { paddingHorizontal: spacing.lg },
}));
