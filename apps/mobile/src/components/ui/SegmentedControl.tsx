import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radius, sizes, spacing } from '@/theme';
import { LARGE_FONT_SCALE, MAX_FONT_SCALE, Text } from './Text';
import { Touchable } from './Touchable';

export interface SegmentedControlProps<Value> {
  /** Read by screen readers. */
  label: string;
  options: readonly { value: Value; label: string; description?: string }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** A single choice among two to five short options. */
export function SegmentedControl<Value extends string | number | null>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const maxFontScale = options.length > 2 ? LARGE_FONT_SCALE : MAX_FONT_SCALE;
  return (
    <View role="radiogroup" aria-label={label} style={styles.control}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'background' : 'textSecondary';
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text
              variant="strong"
              color={color}
              align="center"
              maxFontSizeMultiplier={maxFontScale}
              style={styles.label}
            >
              {option.label}
            </Text>
            {option.description ? (
              <Text
                variant="caption"
                color={color}
                align="center"
                maxFontSizeMultiplier={maxFontScale}
              >
                {option.description}
              </Text>
            ) : null}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  control: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  segment: {
    flex: 1,
    minHeight: sizes.target,
    padding: spacing.xs,
    borderRadius: radius.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selected: { backgroundColor: colors.text },
  label: { fontSize: 14, lineHeight: 18 },
}));
