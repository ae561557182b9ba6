import type { TimerState } from '@chalkline/api';
import { getElapsedMs, getTimerStatus } from '@chalkline/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui';
import { useClockValue } from '@/hooks/useClockValue';
import { useLocale } from '@/hooks/useLocale';
import { createThemedStyles, spacing } from '@/theme';

/** Covers its parent with "3, 2, 1" until the clock reaches 0, so that no tap precedes the start. */
export function LeadInOverlay({ timerState }: { timerState: TimerState }): ReactElement | null {
  const styles = useStyles();
  const { t } = useLocale();
  const isRunning = getTimerStatus(timerState) === 'running';
  const remainingS = useClockValue(
    (nowMs) => Math.max(0, Math.ceil(-getElapsedMs(timerState, nowMs) / 1000)),
    isRunning ? undefined : null,
  );
  if (!isRunning || remainingS === 0) return null;
  return (
    <View aria-live="assertive" style={styles.overlay}>
      <Text variant="title" color="textSecondary">
        {t('clock.getReady')}
      </Text>
      <Text variant="display" color="accent" allowFontScaling={false} style={styles.digit}>
        {remainingS}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: {
    position: 'absolute',
    inset: 0,
    gap: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
  digit: { fontSize: 160, lineHeight: 180 },
}));
