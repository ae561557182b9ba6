import {
  getCountdownDurationS,
  getElapsedS,
  isTimerActive,
  isValidCountdown,
} from '@chalkline/domain';
import { useState, type ReactElement } from 'react';
import { PauseButton, SoundBanner } from '@/components/clock';
import { useSheets } from '@/components/sheets';
import { useToast } from '@/components/ToastHost';
import { Button, Screen, SegmentedControl, type ScreenProps } from '@/components/ui';
import type { Clock } from '@/hooks/useClock';
import { useHasElapsed } from '@/hooks/useClockValue';
import { useLocale } from '@/hooks/useLocale';
import { useServices } from '@/hooks/useRuntime';
import { CountdownDisplay } from './CountdownDisplay';
import { CountdownForm } from './CountdownForm';
import { StopwatchDisplay } from './StopwatchDisplay';
import type { TimerSettings } from './timerSettings';

const MODES = ['stopwatch', 'countdown'] as const;
const MAX_SPLIT_COUNT = 100;

interface TimerScreenProps {
  header: Pick<ScreenProps, 'isTab' | 'overline'>;
  clock: Clock<TimerSettings>;
  /** The stored settings, which are the defaults while the clock is idle. */
  settings: TimerSettings;
  /** Stores the settings and keeps the clock. */
  onSave: (settings: TimerSettings) => void;
  onReset: () => void;
}

export function TimerScreen(props: TimerScreenProps): ReactElement {
  return isTimerActive(props.clock.timerState) ? (
    <ActiveTimer {...props} />
  ) : (
    <IdleTimer {...props} />
  );
}

function IdleTimer({ header, clock, settings }: TimerScreenProps): ReactElement {
  const { t } = useLocale();
  const [draft, setDraft] = useState<TimerSettings>({ ...settings, splitsS: null });
  const isCountdown = draft.mode === 'countdown';
  return (
    <Screen
      {...header}
      title={t('timer.name')}
      footer={
        <Button
          fill
          icon="play"
          label={t('common.start')}
          disabled={isCountdown && !isValidCountdown(draft)}
          isLoading={clock.isStarting}
          onPress={() => clock.start(draft)}
        />
      }
    >
      <SegmentedControl
        label={t('timer.mode')}
        options={MODES.map((value) => ({ value, label: t(`timer.modes.${value}`) }))}
        value={draft.mode}
        onChange={(mode) => setDraft({ ...draft, mode })}
      />
      {isCountdown && <SoundBanner clock={clock} />}
      {isCountdown ? (
        <CountdownForm settings={draft} onChange={setDraft} />
      ) : (
        <StopwatchDisplay timerState={null} splitsS={[]} />
      )}
    </Screen>
  );
}

function ActiveTimer({ header, clock, settings, onSave, onReset }: TimerScreenProps): ReactElement {
  const { t } = useLocale();
  const { getNow, triggerHaptic } = useServices();
  const sheets = useSheets();
  const showToast = useToast();
  const { timerState, status } = clock;
  const isCountdown = settings.mode === 'countdown';
  const splitsS = settings.splitsS ?? [];
  const isFinished = useHasElapsed(
    timerState,
    isCountdown ? getCountdownDurationS(settings) : null,
  );

  const addSplit = (): void => {
    if (!timerState) return;
    if (splitsS.length >= MAX_SPLIT_COUNT) {
      showToast(t('timer.splitLimit', { limit: MAX_SPLIT_COUNT }), 'warning');
      return;
    }
    triggerHaptic();
    const elapsedS = getElapsedS(timerState, getNow());
    onSave({ ...settings, splitsS: [...splitsS, elapsedS] });
  };

  const resetTimer = async (): Promise<void> => {
    const losesNothing = isFinished || (!isCountdown && splitsS.length === 0);
    const isConfirmed =
      losesNothing ||
      (await sheets.confirm({
        title: t('timer.resetTitle'),
        message: isCountdown
          ? t('timer.resetCountdown')
          : t('timer.resetSplits', { count: splitsS.length }),
        confirmLabel: t('timer.reset'),
        isDestructive: true,
      }));
    if (isConfirmed) onReset();
  };

  const secondaryAction =
    !isCountdown && status === 'running'
      ? ({ icon: 'flag-outline', label: t('timer.split'), onPress: addSplit } as const)
      : ({ icon: 'restore', label: t('timer.reset'), onPress: resetTimer } as const);

  return (
    <Screen
      {...header}
      title={t(`timer.modes.${settings.mode}`)}
      isScrollable={false}
      footer={
        <>
          <Button {...secondaryAction} fill variant="secondary" disabled={clock.isStarting} />
          {isFinished ? (
            <Button
              fill
              icon="play"
              label={t('timer.startAgain')}
              isLoading={clock.isStarting}
              onPress={() => clock.start(settings)}
            />
          ) : (
            <PauseButton clock={clock} />
          )}
        </>
      }
    >
      {isCountdown && !isFinished && <SoundBanner clock={clock} />}
      {isCountdown && timerState ? (
        <CountdownDisplay countdown={settings} timerState={timerState} />
      ) : (
        <StopwatchDisplay timerState={timerState} splitsS={splitsS} />
      )}
    </Screen>
  );
}
