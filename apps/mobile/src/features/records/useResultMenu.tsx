import type { ResultRow, StudentRow } from '@chalkline/api';
import { formatStudentName } from '@chalkline/domain';
import { selectResultSyncState, selectRow } from '@chalkline/sync';
import { router } from 'expo-router';
import { useSheets, type MenuItem } from '@/components/sheets';
import { useArchiveGuard } from '@/hooks/useArchiveGuard';
import { useLocale } from '@/hooks/useLocale';
import { useRuntime } from '@/hooks/useRuntime';
import { buildDeletions } from '@/state/deletions';
import { findResultDefinition, findTool } from '@/tools/registry';
import { getToolHref } from '@/tools/shared';
import type { ResultDescription } from '@/tools/types';

export type OpenResultMenu = (result: ResultRow, description: ResultDescription) => void;

/** Returns the function that offers to correct, open or delete one of the student's Results. */
export function useResultMenu(student: StudentRow): OpenResultMenu {
  const locale = useLocale();
  const sheets = useSheets();
  const { store, syncEngine } = useRuntime();
  const { t } = locale;
  const { classId } = student;
  const guardEdit = useArchiveGuard(classId);

  const deleteResult = async (result: ResultRow, label: string): Promise<void> => {
    const isConfirmed = await sheets.confirmDeletion({
      title: t('records.deleteTitle'),
      message: t('records.deleteMessage', { result: label, name: formatStudentName(student) }),
    });
    if (isConfirmed) syncEngine.writeRows(buildDeletions('result', [result]));
  };

  const buildOriginItem = (result: ResultRow): MenuItem | undefined => {
    const instance = selectRow(store.getState(), 'toolInstance', result.toolInstanceId ?? '');
    const tool = instance && findTool(instance.tool);
    if (instance && tool) {
      return {
        label: t('records.openTool', { tool: tool.getName(locale) }),
        icon: tool.icon,
        onPress: () => router.push(getToolHref(classId, instance)),
      };
    }
    const session = selectRow(store.getState(), 'session', result.sessionId ?? '');
    return (
      session && {
        label: t('records.openSession'),
        icon: 'calendar-blank-outline',
        onPress: () =>
          router.push({
            pathname: '/classes/[classId]/sessions/[sessionId]',
            params: { classId, sessionId: session.id },
          }),
      }
    );
  };

  return (result, { title, detail, value }) => {
    const label = [title, value].filter(Boolean).join(' · ');
    const EditorSheet = findResultDefinition(result.tool)?.EditorSheet;
    const originItem = buildOriginItem(result);
    const items: MenuItem[] = [];
    if (selectResultSyncState(store.getState(), result.id) === 'conflict') {
      items.push({
        label: t('records.reviewConflict'),
        icon: 'call-split',
        onPress: () => router.push('/sync'),
      });
    }
    if (EditorSheet) {
      items.push({
        label: t('records.correct'),
        icon: 'pencil-outline',
        onPress: guardEdit(() => sheets.open(<EditorSheet result={result} />)),
      });
    }
    if (originItem) items.push(originItem);
    items.push({
      label: t('records.deleteResult'),
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: guardEdit(() => deleteResult(result, label)),
    });
    const message = [locale.formatDate(result.createdAt, 'long'), detail].filter(Boolean);
    sheets.openMenu({ title: label, message: message.join(' · '), items });
  };
}
