import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radius, useTheme, type ColorName } from '@/theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  color?: ColorName;
}

/** Decorative: the adjacent text states the value. */
export function ProgressBar({ fraction, color = 'accentFill' }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const percent = Math.min(100, Math.max(0, fraction * 100));
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    height: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.control,
    overflow: 'hidden',
  },
  bar: { height: 6, borderRadius: radius.pill },
}));
