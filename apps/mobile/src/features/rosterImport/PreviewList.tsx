import { toggleMember, type ImportEntry } from '@chalkline/domain';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useSheets } from '@/components/sheets';
import { ListCardItem } from '@/components/ui';
import { ClassValuesSheet } from '@/features/classes/ClassValuesSheet';
import { EntryEditorSheet } from './EntryEditorSheet';
import { setClassValues, type ImportDraft, type ImportGroup } from './importDraft';
import { EntryRow, GroupHeader } from './PreviewRows';

/** A group's header has no `entry`. */
interface PreviewItem {
  group: ImportGroup;
  entry?: ImportEntry;
}

interface PreviewListProps {
  groups: readonly ImportGroup[];
  draft: ImportDraft;
  canRenameClasses: boolean;
  header: ReactElement;
  onDraftChange: (draft: ImportDraft) => void;
}

export function PreviewList({
  groups,
  draft,
  canRenameClasses,
  header,
  onDraftChange,
}: PreviewListProps): ReactElement {
  const sheets = useSheets();
  const items = groups.flatMap((group): PreviewItem[] => [
    { group },
    ...group.entries.map((entry) => ({ group, entry })),
  ]);

  const renameClass = (group: ImportGroup): void =>
    sheets.open(
      <ClassValuesSheet
        defaultValues={group.values}
        onSubmit={(values) => onDraftChange(setClassValues(draft, group, values))}
      />,
    );
  const editEntry = (entry: ImportEntry): void =>
    sheets.open(
      <EntryEditorSheet
        entry={entry}
        onSave={(student) =>
          onDraftChange({ ...draft, edits: new Map(draft.edits).set(entry.line.key, student) })
        }
      />,
    );
  const toggleEntry = ({ line }: ImportEntry): void =>
    onDraftChange({ ...draft, excludedKeys: toggleMember(draft.excludedKeys, line.key) });

  const renderItem = ({ item: { group, entry } }: { item: PreviewItem }): ReactElement => {
    if (!entry) {
      const onRename = canRenameClasses ? () => renameClass(group) : undefined;
      return <GroupHeader group={group} onRename={onRename} />;
    }
    return (
      <ListCardItem isFirst={entry === group.entries[0]} isLast={entry === group.entries.at(-1)}>
        <EntryRow
          entry={entry}
          earlierStudent={draft.earlierStudentByKey.get(entry.line.key)}
          onEdit={() => editEntry(entry)}
          onToggle={() => toggleEntry(entry)}
        />
      </ListCardItem>
    );
  };

  return (
    <FlashList
      data={items}
      keyExtractor={({ group, entry }) => entry?.line.key ?? group.key}
      getItemType={({ entry }) => (entry ? 'entry' : 'group')}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header}
      renderItem={renderItem}
    />
  );
}
