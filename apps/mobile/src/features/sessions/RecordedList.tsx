import type { ToolInstanceRow } from '@chalkline/api';
import { sortByCreation } from '@chalkline/domain';
import { selectInstanceResults } from '@chalkline/sync';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useSheets, type MenuItem } from '@/components/sheets';
import { Card, IconButton, ListCard, Text } from '@/components/ui';
import { buildInstanceReport } from '@/features/toolHost/instanceReport';
import { useArchiveGuard } from '@/hooks/useArchiveGuard';
import { useLocale } from '@/hooks/useLocale';
import { useReportExport } from '@/hooks/useReportExport';
import { useChildRows } from '@/hooks/useRows';
import { useRuntime } from '@/hooks/useRuntime';
import { findTool } from '@/tools/registry';
import { getToolHref } from '@/tools/shared';
import type { SessionContext } from '@/tools/types';
import { buildInstanceDeletion } from './deletions';
import { InstanceListRow } from './InstanceListRow';
import { appendResultImpact, getInstanceTitle } from './sessionFormat';
import { useActiveInstanceIds } from './useActiveInstanceIds';

/** Lists the session's tool instances, each of which can be opened, printed or deleted. */
export function RecordedList({ context }: { context: SessionContext }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const { store, syncEngine } = useRuntime();
  const sheets = useSheets();
  const guardEdit = useArchiveGuard(context.classRow.id);
  const { openExportMenu } = useReportExport();
  const instances = sortByCreation(useChildRows('toolInstance', context.session.id));
  const activeIds = useActiveInstanceIds(context.session);

  const openInstance = (instance: ToolInstanceRow): void =>
    router.push(getToolHref(context.classRow.id, instance));

  const deleteInstance = async (instance: ToolInstanceRow): Promise<void> => {
    const isConfirmed = await sheets.confirmDeletion({
      title: t('sessions.recorded.deleteTitle', { title: getInstanceTitle(instance, locale) }),
      message: appendResultImpact(
        t('sessions.recorded.deleteMessage'),
        selectInstanceResults(store.getState(), instance.id),
        locale,
      ),
    });
    if (isConfirmed) syncEngine.writeRows(buildInstanceDeletion(store.getState(), instance));
  };

  const openInstanceMenu = (instance: ToolInstanceRow): void => {
    const exportItem: MenuItem = {
      label: t('common.export.open'),
      icon: 'printer-outline',
      onPress: () =>
        openExportMenu(buildInstanceReport(instance, context, store.getState(), locale)),
    };
    sheets.openMenu({
      title: getInstanceTitle(instance, locale),
      items: [
        {
          label: t('sessions.recorded.open'),
          icon: 'arrow-right',
          onPress: () => openInstance(instance),
        },
        ...(findTool(instance.tool)?.buildReport ? [exportItem] : []),
        {
          label: t('common.delete'),
          icon: 'trash-can-outline',
          isDestructive: true,
          onPress: guardEdit(() => deleteInstance(instance)),
        },
      ],
    });
  };

  if (instances.length === 0) {
    return (
      <Card>
        <Text color="textSecondary">{t('sessions.recorded.empty')}</Text>
      </Card>
    );
  }
  return (
    <ListCard>
      {instances.map((instance) => (
        <InstanceListRow
          key={instance.id}
          instance={instance}
          isClockActive={activeIds.includes(instance.id)}
          trailing={
            <IconButton
              variant="plain"
              icon="dots-horizontal"
              label={t('sessions.recorded.options', { title: getInstanceTitle(instance, locale) })}
              onPress={() => openInstanceMenu(instance)}
            />
          }
          onPress={() => openInstance(instance)}
        />
      ))}
    </ListCard>
  );
}
