import { endTimer, getProtocolDurationS, isProgressive, startTimer } from '@chalkline/domain';
import { selectInstanceResults } from '@chalkline/sync';
import { useState, type ReactElement } from 'react';
import { useHasElapsed } from '@/hooks/useClockValue';
import { useRuntime } from '@/hooks/useRuntime';
import { useToolClock, useToolWriter } from '../shared';
import { DistanceEntry } from './DistanceEntry';
import { ProgressiveRun } from './ProgressiveRun';
import { SpeedTestResults } from './SpeedTestResults';
import type { SpeedTestContext, SpeedTestSettings } from './speedTestSettings';
import { SpeedTestSetup } from './SpeedTestSetup';
import { TimedRun } from './TimedRun';

export function SpeedTestScreen({ context }: { context: SpeedTestContext }): ReactElement {
  const { instance, previousInstance, instanceId } = context;
  const { services, store } = useRuntime();
  const writer = useToolWriter(context);
  const clock = useToolClock(context);
  const { timerState, status } = clock;
  const lastSettings = (instance ?? previousInstance)?.settings;
  // Held here, so that it outlives a test that is discarded after a false start.
  const [draft, setDraft] = useState<SpeedTestSettings>({
    protocol: lastSettings?.protocol ?? 'prog2',
    lapDistanceM: lastSettings?.lapDistanceM ?? null,
  });
  const [isEditingDistances, setIsEditingDistances] = useState(() =>
    selectInstanceResults(store.getState(), instanceId).every(({ tool }) => tool !== 'mas'),
  );
  const isTimeUp = useHasElapsed(
    timerState,
    instance ? getProtocolDurationS(instance.settings.protocol) : null,
  );

  if (!instance || !timerState) {
    const skipClock = (): void => {
      const nowMs = services.getNow();
      const endedTimer = endTimer(startTimer(nowMs), nowMs);
      setIsEditingDistances(true);
      writer.write([writer.buildInstanceChange({ settings: draft, timerState: endedTimer })]);
    };
    return (
      <SpeedTestSetup
        context={context}
        clock={clock}
        settings={draft}
        onChange={setDraft}
        onSkipClock={skipClock}
      />
    );
  }

  const { settings } = instance;
  const { protocol } = settings;
  const runProps = { context, clock, timerState, settings };
  if (isProgressive(protocol)) {
    if (status === 'ended') return <SpeedTestResults context={context} settings={settings} />;
    return <ProgressiveRun {...runProps} protocol={protocol} />;
  }
  if (status !== 'ended' && !isTimeUp) return <TimedRun {...runProps} protocol={protocol} />;
  if (status !== 'ended' || isEditingDistances) {
    return (
      <DistanceEntry
        {...runProps}
        protocol={protocol}
        onDone={() => setIsEditingDistances(false)}
      />
    );
  }
  return (
    <SpeedTestResults
      context={context}
      settings={settings}
      onEditDistances={() => setIsEditingDistances(true)}
    />
  );
}
