import type { SessionRow } from '@chalkline/api';
import { getTimerStatus, sortByCreation } from '@chalkline/domain';
import { selectChildRows } from '@chalkline/sync';
import { router } from 'expo-router';
import { useSheets, type MenuItem } from '@/components/sheets';
import { useLocale } from '@/hooks/useLocale';
import { useRuntime } from '@/hooks/useRuntime';
import { getToolHref } from '@/tools/shared';
import type { ToolDefinition } from '@/tools/types';

type SessionReference = Pick<SessionRow, 'id' | 'classId'>;

/** Returns the function that opens a tool, asking whether to continue one that the session has used. */
export function useOpenTool(): (tool: ToolDefinition, session: SessionReference) => void {
  const locale = useLocale();
  const { t, formatDate } = locale;
  const { services, store } = useRuntime();
  const sheets = useSheets();

  return (tool, session) => {
    const openInstance = (id: string): void =>
      router.push(getToolHref(session.classId, { id, tool: tool.id, sessionId: session.id }));
    const sessionInstances = selectChildRows(store.getState(), 'toolInstance', session.id);
    const instances = sortByCreation(
      sessionInstances.filter((row) => row.tool === tool.id),
    ).reverse();
    const runningInstance = instances.find((row) => getTimerStatus(row.timerState) === 'running');

    if (runningInstance || instances.length === 0 || tool.hasOneInstancePerSession) {
      openInstance((runningInstance ?? instances[0])?.id ?? services.generateId());
      return;
    }
    const continueItems = instances.map((instance): MenuItem => ({
      label: t('tools.continue', { title: tool.getInstanceTitle(instance, locale) }),
      description: t('tools.startedAt', { time: formatDate(instance.createdAt, 'time') }),
      icon: tool.icon,
      onPress: () => openInstance(instance.id),
    }));
    sheets.openMenu({
      title: tool.getName(locale),
      message: t('tools.alreadyUsed'),
      items: [
        ...continueItems,
        {
          label: t('tools.startNew'),
          icon: 'plus',
          onPress: () => openInstance(services.generateId()),
        },
      ],
    });
  };
}
