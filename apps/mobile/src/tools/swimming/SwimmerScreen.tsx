import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { IconButton } from '@/components/ui';
import { UndoButton } from '@/components/UndoButton';
import { useLocale } from '@/hooks/useLocale';
import { filterPresent, type RosterEntry } from '@/hooks/useRoster';
import { ToolScreen } from '../shared';
import { ScrollArea } from '../shared/marking';
import { PrintCertificateButton } from './PrintCertificateButton';
import { SwimChecklist, SwimStatusCard } from './SwimChecklist';
import { useSessionSwimWriter, type SwimmingContext } from './useSessionSwimWriter';

interface SwimmerScreenProps {
  context: SwimmingContext;
  entry: RosterEntry;
}

export function SwimmerScreen({ context, entry }: SwimmerScreenProps): ReactElement {
  const { t } = useLocale();
  const writer = useSessionSwimWriter(context, 'student');
  const swimmer = { id: entry.student.id, name: entry.name };
  const presentEntries = filterPresent(context.roster);
  const nextEntry = presentEntries[presentEntries.indexOf(entry) + 1];
  return (
    <ToolScreen
      context={context}
      title={entry.name}
      hidesExport
      isScrollable={false}
      actions={
        nextEntry && (
          <IconButton
            icon="chevron-right"
            label={t('swimming.nextStudent', { name: nextEntry.name })}
            onPress={() => router.setParams({ studentId: nextEntry.student.id })}
          />
        )
      }
      footer={
        <>
          <UndoButton scopeId={context.instanceId} />
          <PrintCertificateButton classRow={context.classRow} swimmer={swimmer} />
        </>
      }
    >
      <SwimStatusCard swimmer={swimmer} writer={writer} />
      <ScrollArea>
        <SwimChecklist swimmer={swimmer} writer={writer} />
      </ScrollArea>
    </ToolScreen>
  );
}
