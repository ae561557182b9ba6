import { useState, type ReactElement } from 'react';
import type { ObservationContext } from './observationFormat';
import { ObservationSetup } from './ObservationSetup';
import { ObservationSheet } from './ObservationSheet';

export function ObservationScreen({ context }: { context: ObservationContext }): ReactElement {
  const [isEditingGrid, setIsEditingGrid] = useState(false);
  const settings = context.instance?.settings;
  if (!settings || isEditingGrid)
    return <ObservationSetup context={context} onDone={() => setIsEditingGrid(false)} />;
  return (
    <ObservationSheet
      context={context}
      settings={settings}
      onEditGrid={() => setIsEditingGrid(true)}
    />
  );
}
