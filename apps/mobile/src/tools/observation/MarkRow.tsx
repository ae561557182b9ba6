import { MAX_STAR_COUNT, MAX_TICK_COUNT, usesStars, type ObservationMode } from '@chalkline/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, ListRow, Row, Stepper, Text, Touchable } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import { createThemedStyles, radius, sizes } from '@/theme';
import { formatMark } from './observationFormat';

const STAR_COUNTS = [...Array(MAX_STAR_COUNT + 1).keys()];

interface MarkRowProps {
  /** The student's name or the criterion. */
  label: string;
  mode: ObservationMode;
  /** Null means not observed. */
  value: number | null;
  onChange: (value: number | null) => void;
}

/** A tap on the current number of stars clears the mark. */
function StarRating({ label, value, onChange }: MarkRowProps): ReactElement {
  const styles = useStyles();
  const { t } = useLocale();
  return (
    <Row role="radiogroup" aria-label={label} gap="none">
      {STAR_COUNTS.map((count) => {
        const isFilled = value !== null && count <= value;
        return (
          <Touchable
            key={count}
            role="radio"
            aria-checked={count === value}
            aria-label={`${label}, ${t('observation.starCount', { count })}`}
            onPress={() => onChange(count === value ? null : count)}
            style={styles.target}
          >
            {count === 0 ? (
              <View style={[styles.zero, value === 0 && styles.selectedZero]}>
                <Text
                  variant="label"
                  color={value === 0 ? 'background' : 'textSecondary'}
                  allowFontScaling={false}
                >
                  {count}
                </Text>
              </View>
            ) : (
              <Icon
                name={isFilled ? 'star' : 'star-outline'}
                size={32}
                color={isFilled ? 'star' : 'textSecondary'}
              />
            )}
          </Touchable>
        );
      })}
    </Row>
  );
}

/** One cell of the grid, as a list row. */
export function MarkRow(props: MarkRowProps): ReactElement {
  const { label, mode, value, onChange } = props;
  if (usesStars(mode))
    return <ListRow title={label} maxTitleLines={4} trailing={<StarRating {...props} />} />;
  return (
    <Stepper
      label={label}
      value={value ?? 0}
      min={0}
      max={MAX_TICK_COUNT}
      formatValue={(count) => (count === 0 ? '0' : formatMark(count, mode))}
      onChange={(count) => onChange(count === 0 ? null : count)}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: {
    width: sizes.target,
    height: sizes.clockTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  zero: {
    width: 28,
    height: 28,
    borderRadius: radius.pill,
    backgroundColor: colors.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selectedZero: { backgroundColor: colors.text },
}));
