import { formatDuration, getScheduleDurationS, getTimerStatus } from '@chalkline/domain';
import { router, useLocalSearchParams, usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Icon, Row, Text, Touchable } from '@/components/ui';
import { useAppSelector } from '@/hooks/useAppStore';
import { useClockValue, useElapsedMs } from '@/hooks/useClockValue';
import { useLocale } from '@/hooks/useLocale';
import { useRow } from '@/hooks/useRows';
import { DEVICE_TIMER_CLOCK_ID } from '@/state/deviceTimerSlice';
import { getTint, radius, sizes, spacing, useTheme } from '@/theme';
import { DEVICE_TIMER_PATH, hasTimeLeft, type ActiveClock } from './useActiveClocks';

const POLL_INTERVAL_MS = 500;

/** One button for each of `clocks` that has time left, except the one that this screen shows. */
export function RunningClocksBar({ clocks }: { clocks: ActiveClock[] }): ReactElement | null {
  const { instanceId } = useLocalSearchParams<{ instanceId?: string }>();
  const screenClockId = usePathname() === DEVICE_TIMER_PATH ? DEVICE_TIMER_CLOCK_ID : instanceId;
  const visibleIds = useClockValue(
    (nowMs) =>
      clocks
        .filter((clock) => clock.clockId !== screenClockId && hasTimeLeft(clock, nowMs))
        .map(({ clockId }) => clockId)
        .join(),
    POLL_INTERVAL_MS,
  );
  if (visibleIds === '') return null;
  const visibleClocks = clocks.filter(({ clockId }) => visibleIds.includes(clockId));
  return (
    <Row wrap style={styles.bar}>
      {visibleClocks.map((clock) => (
        <ClockButton key={clock.clockId} clock={clock} isCompact={visibleClocks.length > 1} />
      ))}
    </Row>
  );
}

interface ClockButtonProps {
  clock: ActiveClock;
  isCompact: boolean;
}

function ClockButton({ clock, isCompact }: ClockButtonProps): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const theme = useTheme();
  const className = useRow('class', clock.classId)?.name;
  const isInterrupted = useAppSelector((state) => state.soundInterruptions.includes(clock.clockId));
  const isPaused = getTimerStatus(clock.timerState) === 'paused';
  const name = clock.tool.getName(locale);
  const detail = [isInterrupted && t('clock.noSound'), isPaused && t('clock.paused'), className]
    .filter(Boolean)
    .join(' · ');
  const countdownFromS = clock.schedule?.isCountdown ? getScheduleDurationS(clock.schedule) : null;
  const elapsedS = Math.max(0, useElapsedMs(clock.timerState, 1000) / 1000);
  const shownS = countdownFromS === null ? elapsedS : Math.max(0, countdownFromS - elapsedS);
  const time = formatDuration(shownS, { padMinutes: true });
  const tone = isInterrupted ? 'danger' : 'accent';

  const openClock = (): void => {
    if (clock.classId === null && router.canDismiss()) router.dismissAll();
    router.navigate(clock.href);
  };

  return (
    <Touchable
      aria-label={[t('clock.returnTo', { name }), detail, time].filter(Boolean).join(', ')}
      onPress={openClock}
      style={[styles.button, getTint(theme, theme.colors[tone])]}
    >
      {!isCompact && <Icon name={isPaused ? 'pause' : clock.tool.icon} color={tone} />}
      <Column gap="none" fill>
        <Text variant="label" numberOfLines={1}>
          {name}
        </Text>
        {detail ? (
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {detail}
          </Text>
        ) : null}
      </Column>
      <Text variant="value" color={tone}>
        {time}
      </Text>
      {!isCompact && <Icon name="chevron-right" color={tone} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: { paddingBottom: spacing.md },
  button: {
    flexGrow: 1,
    flexBasis: 150,
    minHeight: sizes.clockTarget,
    paddingHorizontal: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderRadius: radius.md,
    borderWidth: 1,
  },
});
