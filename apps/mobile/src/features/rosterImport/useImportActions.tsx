import { numberNamesakes, type RosterLine } from '@chalkline/domain';
import { useSheets } from '@/components/sheets';
import { useToast } from '@/components/ToastHost';
import { ClassValuesSheet } from '@/features/classes/ClassValuesSheet';
import { useLocale } from '@/hooks/useLocale';
import { useRuntime } from '@/hooks/useRuntime';
import { buildImportChanges } from './importChanges';
import {
  buildImportGroups,
  countEntries,
  filterChangedGroups,
  listEntries,
  renameEntries,
  setClassValues,
  type ImportDestination,
  type ImportDraft,
} from './importDraft';
import { NamesakeSheet } from './NamesakeSheet';

interface ImportActionOptions {
  lines: readonly RosterLine[];
  destination: ImportDestination;
  onDraftChange: (draft: ImportDraft) => void;
  onImported: (classIds: string[]) => void;
}

interface ImportActions {
  /** Prompts for new first names, and passes the corrected draft to `onSave`. */
  resolveNamesakes: (draft: ImportDraft, onSave: (draft: ImportDraft) => void) => void;
  /** Prompts for whatever `draft` lacks (distinct names, a class name), then writes it. */
  submitDraft: (draft: ImportDraft) => void;
}

export function useImportActions({
  lines,
  destination,
  onDraftChange,
  onImported,
}: ImportActionOptions): ImportActions {
  const { t } = useLocale();
  const { services, syncEngine } = useRuntime();
  const sheets = useSheets();
  const showToast = useToast();

  const resolveNamesakes: ImportActions['resolveNamesakes'] = (draft, onSave) => {
    const groups = buildImportGroups(lines, draft, destination);
    const namesakes = listEntries(groups).filter((entry) => entry.isNamesake);
    const numberedNames = groups.flatMap(({ entries, members }) => [
      ...numberNamesakes(entries, members?.students ?? []),
    ]);
    sheets.open(
      <NamesakeSheet
        entries={namesakes}
        findNamesakeKeys={(firstNameByKey) => {
          const renamedDraft = renameEntries(draft, namesakes, firstNameByKey);
          return listEntries(buildImportGroups(lines, renamedDraft, destination))
            .filter(({ isNamesake, status }) => isNamesake || status === 'existing')
            .map(({ line }) => line.key);
        }}
        onSave={(firstNameByKey) => onSave(renameEntries(draft, namesakes, firstNameByKey))}
        onNumber={() => onSave(renameEntries(draft, namesakes, new Map(numberedNames)))}
      />,
    );
  };

  function submitDraft(draft: ImportDraft): void {
    onDraftChange(draft);
    const groups = filterChangedGroups(buildImportGroups(lines, draft, destination));
    if (listEntries(groups).some(({ isNamesake }) => isNamesake)) {
      return resolveNamesakes(draft, submitDraft);
    }
    const unnamedGroup = groups.find(({ values }) => values.name === '');
    if (unnamedGroup) {
      return sheets.open(
        <ClassValuesSheet
          defaultValues={unnamedGroup.values}
          submitLabel={t('rosterImport.createClass')}
          onSubmit={(values) => submitDraft(setClassValues(draft, unnamedGroup, values))}
        />,
      );
    }
    // The name just given can be that of a class that already has every student.
    if (groups.length === 0) return;
    const imports = groups.map((group) => ({
      group,
      classId: group.members?.classId ?? services.generateId(),
    }));
    syncEngine.writeRows(
      imports.flatMap(({ group, classId }) => buildImportChanges(group, classId, draft)),
    );
    showToast(t('rosterImport.done', { count: countEntries(listEntries(groups), 'new') }));
    onImported(imports.map(({ classId }) => classId));
  }

  return { resolveNamesakes, submitDraft };
}
