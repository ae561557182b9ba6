import type { ClassRow } from '@chalkline/api';
import { router, useLocalSearchParams, type Href } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { ArchivedClassScreen } from '@/components/ArchivedClassScreen';
import { NotFoundScreen, ReadErrorScreen } from '@/components/ErrorScreens';
import { useSheets } from '@/components/sheets';
import { LoadingState, Screen } from '@/components/ui';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useLoadedClass } from '@/hooks/useLoadedClass';
import { useLocale } from '@/hooks/useLocale';
import { useRow } from '@/hooks/useRows';
import { useSyncEngine } from '@/hooks/useRuntime';
import type { ImportSource } from './importDraft';
import { PreviewStep } from './PreviewStep';
import { SourceStep } from './SourceStep';
import { useEarlierStudents } from './useEarlierStudents';
import { useImportDestination } from './useImportDestination';

/** Adds students to the route's `classId` or, without one, creates the classes of a list. */
export function RosterImportScreen(): ReactElement {
  const { classId } = useLocalSearchParams<{ classId?: string }>();
  return classId ? <ClassImport classId={classId} /> : <RosterImport targetClass={undefined} />;
}

function ClassImport({ classId }: { classId: string }): ReactElement {
  const { t } = useLocale();
  const syncEngine = useSyncEngine();
  const classRow = useRow('class', classId);
  const status = useLoadedClass(classId);
  if (!classRow) return <NotFoundScreen />;
  if (classRow.archivedAt)
    return <ArchivedClassScreen classRow={classRow} title={t('rosterImport.title')} />;
  if (status === 'error') return <ReadErrorScreen onRetry={() => syncEngine.loadClass(classId)} />;
  if (status === 'ready') return <RosterImport targetClass={classRow} />;
  return (
    <Screen>
      <LoadingState />
    </Screen>
  );
}

function RosterImport({ targetClass }: { targetClass: ClassRow | undefined }): ReactElement {
  const destination = useImportDestination(targetClass);
  const earlier = useEarlierStudents(destination.schoolYear, targetClass?.id);
  const sheets = useSheets();
  const [text, setText] = useState('');
  const [source, setSource] = useState<ImportSource | null>(null);
  const isDirty = source !== null || text.trim() !== '';
  const disableDiscardGuard = useDiscardGuard(isDirty);

  const leaveTo = (href: Href): void => {
    disableDiscardGuard();
    router.dismissTo(href);
  };
  const addOneByOne = async (classId: string): Promise<void> => {
    if (isDirty && !(await sheets.confirmDiscard())) return;
    // Class Home goes under the editor, so that saving the last student lands on the class.
    leaveTo({ pathname: '/classes/[classId]', params: { classId } });
    router.push({ pathname: '/classes/[classId]/students/edit', params: { classId } });
  };

  if (!source) {
    return (
      <SourceStep
        destination={destination}
        text={text}
        onTextChange={setText}
        onRead={setSource}
        onAddOneByOne={addOneByOne}
      />
    );
  }
  return (
    <PreviewStep
      source={source}
      destination={destination}
      earlier={earlier}
      onSourceChange={setSource}
      onImported={([classId, ...otherIds]) =>
        leaveTo(
          classId && otherIds.length === 0
            ? { pathname: '/classes/[classId]', params: { classId } }
            : '/',
        )
      }
    />
  );
}
