import { useState, type ReactElement } from 'react';
import { useToolClock } from '../shared';
import type { InstanceOf, ToolContext } from '../types';
import { LapResults } from './LapResults';
import { LapRun } from './LapRun';
import { LapsSetup } from './LapsSetup';

export function LapsScreen({
  context,
}: {
  context: ToolContext<InstanceOf<'laps'>>;
}): ReactElement {
  const clock = useToolClock(context);
  const [view, setView] = useState<'settings' | 'results' | null>(null);
  const closeView = (): void => setView(null);
  const { instance } = context;

  if (!instance?.timerState || view === 'settings') {
    return <LapsSetup context={context} clock={clock} onClose={closeView} />;
  }
  if (clock.status === 'ended') {
    return (
      <LapResults
        context={context}
        settings={instance.settings}
        onEditSettings={() => setView('settings')}
      />
    );
  }
  if (view === 'results') {
    return <LapResults context={context} settings={instance.settings} onClose={closeView} />;
  }
  return (
    <LapRun
      context={context}
      instance={instance}
      timerState={instance.timerState}
      clock={clock}
      onOpenView={setView}
    />
  );
}
