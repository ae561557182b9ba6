import type { TimerState } from '@chalkline/api';
import {
  buildCountdownPhases,
  getCountdownDurationS,
  getTimerStatus,
  LEAD_IN_S,
  type Countdown,
} from '@chalkline/domain';
import { useMemo, type ReactElement } from 'react';
import { MetricCard, Row } from '@/components/ui';
import { useElapsedMs } from '@/hooks/useClockValue';
import { useLocale } from '@/hooks/useLocale';
import { TimerDial } from './TimerDial';

interface CountdownProps {
  countdown: Countdown;
  timerState: TimerState;
}

export function CountdownDisplay(props: CountdownProps): ReactElement {
  const { t, formatDuration } = useLocale();
  const { workS, restS } = props.countdown;
  return (
    <>
      <CountdownDial {...props} />
      <Row align="stretch">
        <MetricCard label={t('timer.fields.workS')} value={formatDuration(workS)} />
        <MetricCard label={t('timer.fields.restS')} value={formatDuration(restS)} />
        <TimeLeftCard {...props} />
      </Row>
    </>
  );
}

function TimeLeftCard({ countdown, timerState }: CountdownProps): ReactElement {
  const { t, formatDuration } = useLocale();
  const durationS = getCountdownDurationS(countdown);
  const elapsedS = Math.max(0, useElapsedMs(timerState, 1000, durationS) / 1000);
  return <MetricCard label={t('timer.left')} value={formatDuration(durationS - elapsedS)} />;
}

function CountdownDial({ countdown, timerState }: CountdownProps): ReactElement {
  const { t, formatDuration } = useLocale();
  const phases = useMemo(() => buildCountdownPhases(countdown), [countdown]);
  const durationS = getCountdownDurationS(countdown);
  const elapsedS = useElapsedMs(timerState, 100, durationS) / 1000;
  const phase = phases.find(({ endS }) => elapsedS < endS);
  const pausedLabel = getTimerStatus(timerState) === 'paused' ? t('clock.paused') : undefined;

  if (!phase) {
    return (
      <TimerDial
        fraction={1}
        color="success"
        label={t('timer.finished')}
        time={formatDuration(durationS)}
      >
        {t('timer.roundCount', { count: countdown.rounds })}
      </TimerDial>
    );
  }
  if (elapsedS < 0) {
    return (
      <TimerDial
        fraction={-elapsedS / LEAD_IN_S}
        color="warning"
        label={pausedLabel ?? t('clock.getReady')}
        time={String(Math.ceil(-elapsedS))}
      />
    );
  }
  const remainingS = phase.endS - elapsedS;
  const phaseColor = phase.kind === 'work' ? 'accent' : 'info';
  return (
    <TimerDial
      fraction={remainingS / (phase.endS - phase.startS)}
      color={pausedLabel ? 'neutral' : phaseColor}
      label={pausedLabel ?? t(`clock.sounds.${phase.kind}`)}
      time={formatDuration(Math.ceil(remainingS))}
    >
      {t('timer.round', { round: phase.round, total: countdown.rounds })}
    </TimerDial>
  );
}
