import type { TimerState } from '@chalkline/api';
import {
  buildBeepSchedule,
  getProtocolDurationS,
  getStageAt,
  getTimerStatus,
  type ProgressiveProtocol,
} from '@chalkline/domain';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ClockText } from '@/components/ClockText';
import { Card, Column, ProgressBar, Row, Text } from '@/components/ui';
import { useElapsedMs } from '@/hooks/useClockValue';
import { useLocale } from '@/hooks/useLocale';
import { spacing } from '@/theme';

interface StageCardProps {
  protocol: ProgressiveProtocol;
  timerState: TimerState;
  /** The number of students who are still running. */
  children: ReactNode;
}

export function StageCard({ protocol, timerState, children }: StageCardProps): ReactElement {
  const { t, formatNumber } = useLocale();
  const beeps = useMemo(() => buildBeepSchedule(protocol), [protocol]);
  const durationS = getProtocolDurationS(protocol);
  const elapsedS = Math.max(0, useElapsedMs(timerState, 500, durationS) / 1000);
  const stage = getStageAt(protocol, elapsedS);
  const nextMarker = beeps.find(({ kind, offsetS }) => kind === 'marker' && offsetS > elapsedS);
  const isLastStage = stage.endS === durationS;
  const stageLabel = t('speedTest.stageNumber', { number: stage.number });

  return (
    <Card style={styles.card}>
      <Row align="flex-end" justify="space-between">
        <Column gap="none">
          <Text variant="overline" color="textSecondary">
            {getTimerStatus(timerState) === 'paused'
              ? `${stageLabel} · ${t('clock.paused')}`
              : stageLabel}
          </Text>
          <Row align="baseline" gap="xs" accessible>
            <Text variant="display" color="accent" maxFontSizeMultiplier={1.1}>
              {formatNumber(stage.speedKmh, 1)}
            </Text>
            <Text variant="strong" color="textSecondary">
              {t('common.speedUnit')}
            </Text>
          </Row>
        </Column>
        <Column gap="none" align="flex-end" fill style={styles.clock}>
          <ClockText variant="figure" timerState={timerState} />
          {children}
        </Column>
      </Row>
      <ProgressBar fraction={(elapsedS - stage.startS) / (stage.endS - stage.startS)} />
      <Row justify="space-between">
        <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.caption}>
          {nextMarker
            ? t('speedTest.nextBeep', {
                seconds: Math.ceil(nextMarker.offsetS - elapsedS),
                interval: formatNumber(stage.beepIntervalS, 1),
              })
            : t('speedTest.lastStage')}
        </Text>
        {!isLastStage && (
          <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.numerals}>
            {t('speedTest.nextStage', {
              speed: formatNumber(getStageAt(protocol, stage.endS).speedKmh, 1),
              seconds: Math.ceil(stage.endS - elapsedS),
            })}
          </Text>
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.md },
  clock: { paddingBottom: spacing.sm },
  caption: { flexShrink: 1, fontVariant: ['tabular-nums'] },
  numerals: { flexShrink: 0, fontVariant: ['tabular-nums'] },
});
