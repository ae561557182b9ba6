import { useState, type ReactElement } from 'react';
import type { InstanceOf, ToolContext } from '../types';
import { ScoreSheet } from './ScoreSheet';
import { ScoresSetup } from './ScoresSetup';

export function ScoresScreen({
  context,
}: {
  context: ToolContext<InstanceOf<'scores'>>;
}): ReactElement {
  const [isEditingSettings, setIsEditingSettings] = useState(false);
  if (!context.instance || isEditingSettings) {
    return <ScoresSetup context={context} onDone={() => setIsEditingSettings(false)} />;
  }
  return (
    <ScoreSheet
      context={context}
      settings={context.instance.settings}
      onEditSettings={() => setIsEditingSettings(true)}
    />
  );
}
