import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radius, sizes, spacing, useTheme, type ColorName } from '@/theme';
import { Row, Text, Touchable } from './ui';

interface LevelOption {
  level: number;
  /** Read by screen readers. */
  label: string;
  color: ColorName;
}

interface LevelPickerProps {
  /** Names the student, for screen readers. */
  label: string;
  options: readonly LevelOption[];
  value: number | undefined;
  onChange: (level: number) => void;
}

/** A single choice on a numbered scale, compact enough to share a row with a name. */
export function LevelPicker({ label, options, value, onChange }: LevelPickerProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Row role="radiogroup" aria-label={label} gap="none">
      {options.map((option) => {
        const isSelected = option.level === value;
        return (
          <Touchable
            key={option.level}
            role="radio"
            aria-label={`${label}, ${option.label}`}
            aria-checked={isSelected}
            onPress={() => !isSelected && onChange(option.level)}
            style={styles.target}
          >
            <View style={[styles.cell, isSelected && { backgroundColor: colors[option.color] }]}>
              <Text variant="value" color={isSelected ? 'card' : 'textSecondary'}>
                {option.level}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { width: sizes.target, height: sizes.target, padding: spacing.xxs },
  cell: {
    flex: 1,
    borderRadius: radius.md,
    backgroundColor: colors.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
