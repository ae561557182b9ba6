import type { ReactElement } from 'react';
import { useAppSelector } from '@/hooks/useAppStore';
import { formatSessionLabel, useToolClock, useToolWriter } from '../shared';
import type { InstanceOf, ToolContext } from '../types';
import { TimerScreen } from './TimerScreen';

/** The timer of a session, which is synced as a tool instance. */
export function TimerToolScreen({
  context,
}: {
  context: ToolContext<InstanceOf<'timer'>>;
}): ReactElement {
  const writer = useToolWriter(context);
  const clock = useToolClock(context);
  const deviceSettings = useAppSelector((state) => state.deviceTimer.settings);
  return (
    <TimerScreen
      header={{ overline: formatSessionLabel(context) }}
      clock={clock}
      settings={(context.instance ?? context.previousInstance)?.settings ?? deviceSettings}
      onSave={(settings) => writer.write([writer.buildInstanceChange({ settings })])}
      onReset={clock.reset}
    />
  );
}
