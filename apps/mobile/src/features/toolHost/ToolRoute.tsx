import type { SessionRow, ToolInstanceRow } from '@chalkline/api';
import { sortByCreation } from '@chalkline/domain';
import { selectClassRows, selectInstanceResults } from '@chalkline/sync';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { ArchivedClassScreen } from '@/components/ArchivedClassScreen';
import { NotFoundScreen } from '@/components/ErrorScreens';
import { Button, EmptyState, Screen } from '@/components/ui';
import { useAppStore } from '@/hooks/useAppStore';
import { useCurrentClass } from '@/hooks/useCurrentClass';
import { useLocale } from '@/hooks/useLocale';
import { useReportExport } from '@/hooks/useReportExport';
import { useRoster } from '@/hooks/useRoster';
import { useRow } from '@/hooks/useRows';
import { findTool } from '@/tools/registry';
import type { ToolContext, ToolDefinition } from '@/tools/types';
import { buildInstanceReport } from './instanceReport';

/** Renders any tool, from the route's `toolId`, `sessionId` and `instanceId`. */
export function ToolRoute(): ReactElement {
  const { toolId, sessionId, instanceId } = useLocalSearchParams<{
    toolId: string;
    sessionId?: string;
    instanceId?: string;
  }>();
  const classRow = useCurrentClass();
  const session = useRow('session', sessionId);
  const instance = useRow('toolInstance', instanceId);
  const tool = findTool(toolId);
  if (!tool || !instanceId || session?.classId !== classRow.id) return <NotFoundScreen />;
  if (instance && (instance.tool !== tool.id || instance.sessionId !== session.id))
    return <NotFoundScreen />;
  return (
    <ToolHost
      key={instanceId}
      tool={tool}
      session={session}
      instanceId={instanceId}
      instance={instance}
    />
  );
}

interface ToolHostProps {
  tool: ToolDefinition;
  session: SessionRow;
  instanceId: string;
  instance: ToolInstanceRow | undefined;
}

function ToolHost({ tool, session, instanceId, instance }: ToolHostProps): ReactElement {
  const locale = useLocale();
  const store = useAppStore();
  const { openExportMenu } = useReportExport();
  const classRow = useCurrentClass();
  const roster = useRoster(classRow.id, session.date);
  const [previousInstance] = useState(() => {
    const instances = selectClassRows(store.getState(), 'toolInstance', classRow.id);
    return sortByCreation(
      instances.filter((row) => row.tool === tool.id && row.id !== instanceId),
    ).at(-1);
  });

  if (roster.length === 0 && !tool.worksWithoutStudents && !classRow.archivedAt) {
    return (
      <Screen title={tool.getName(locale)} overline={classRow.name}>
        <EmptyState
          icon={tool.icon}
          tone={tool.tone}
          title={locale.t('tools.noStudentsTitle')}
          message={locale.t('tools.noStudentsMessage')}
        >
          <Button
            icon="plus"
            label={locale.t('tools.addStudents')}
            onPress={() => router.push({ pathname: '/import', params: { classId: classRow.id } })}
          />
        </EmptyState>
      </Screen>
    );
  }

  const context: ToolContext = {
    toolId: tool.id,
    classRow,
    session,
    roster,
    instanceId,
    instance,
    previousInstance,
    getSoundSchedule: (settings) =>
      tool.getResultSoundSchedule?.(
        settings,
        selectInstanceResults(store.getState(), instanceId),
      ) ??
      tool.getSoundSchedule?.(settings) ??
      null,
    buildReport:
      instance && tool.buildReport
        ? () =>
            buildInstanceReport(instance, { classRow, session, roster }, store.getState(), locale)
        : undefined,
  };
  if (!classRow.archivedAt) return <tool.Screen context={context} />;

  const { buildReport } = context;
  return (
    <ArchivedClassScreen classRow={classRow} title={tool.getName(locale)}>
      {buildReport && (
        <Button
          icon="printer-outline"
          label={locale.t('common.export.open')}
          onPress={() => openExportMenu(buildReport())}
        />
      )}
    </ArchivedClassScreen>
  );
}
