import type { ReactElement } from 'react';
import { Screen } from '@/components/ui';
import { useStartSession } from '@/features/sessions/useStartSession';
import { ToolGrid } from '@/features/toolHost/ToolGrid';
import { useOpenTool } from '@/features/toolHost/useOpenTool';
import { useCurrentClass } from '@/hooks/useCurrentClass';

export function ClassHomeScreen(): ReactElement {
  const classRow = useCurrentClass();
  const startSession = useStartSession(classRow.id);
  const openTool = useOpenTool();
  return (
    <Screen title={classRow.name} overline={classRow.level}>
      <ToolGrid onSelect={(tool) => openTool(tool, startSession())} />
    </Screen>
  );
}
