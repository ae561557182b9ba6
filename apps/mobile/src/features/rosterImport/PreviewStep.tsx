import { swapSheetNames, type RosterSheet } from '@chalkline/domain';
import { useState, type ReactElement } from 'react';
import { useSheets } from '@/components/sheets';
import { useToast } from '@/components/ToastHost';
import { Avatar, Banner, Button, Column, ListCard, ListRow, Row, Screen } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import type { Locale } from '@/locales';
import { ClassSelectionSheet } from './ClassSelectionSheet';
import { ColumnsSheet } from './ColumnsSheet';
import { HistoryBanner } from './HistoryBanner';
import {
  buildImportGroups,
  countEntries,
  EMPTY_DRAFT,
  filterChangedGroups,
  groupLinesByLabel,
  listEntries,
  readImportSource,
  type ImportDestination,
  type ImportGroup,
  type ImportSource,
} from './importDraft';
import { describeImportError } from './importError';
import { NoticesSheet, summarizeNotices } from './NoticesSheet';
import { PreviewList } from './PreviewList';
import type { EarlierStudents } from './useEarlierStudents';
import { useImportActions } from './useImportActions';

function getSubmitLabel(changedGroups: readonly ImportGroup[], t: Locale['t']): string {
  if (changedGroups.length === 0) return t('rosterImport.nothingToAdd');
  if (changedGroups.some(({ members }) => members)) {
    return t('rosterImport.add', { count: countEntries(listEntries(changedGroups), 'new') });
  }
  if (changedGroups.length === 1) return t('rosterImport.createClass');
  return t('rosterImport.createClasses', { count: changedGroups.length });
}

interface PreviewStepProps {
  source: ImportSource;
  destination: ImportDestination;
  earlier: EarlierStudents;
  /** Null returns to the first step. */
  onSourceChange: (source: ImportSource | null) => void;
  onImported: (classIds: string[]) => void;
}

export function PreviewStep({
  source,
  destination,
  earlier,
  onSourceChange,
  onImported,
}: PreviewStepProps): ReactElement {
  const { t } = useLocale();
  const sheets = useSheets();
  const showToast = useToast();
  const [draft, setDraft] = useState(EMPTY_DRAFT);
  const { lines, notices } = source;
  const { targetClass } = destination;
  const actions = useImportActions({ lines, destination, onDraftChange: setDraft, onImported });
  const groups = buildImportGroups(lines, draft, destination);
  const changedGroups = filterChangedGroups(groups);
  const entries = listEntries(groups);
  const namesakeCount = entries.filter(({ isNamesake }) => isNamesake).length;
  const labels = [...groupLinesByLabel(lines).keys()];
  const selectedLabels = groups.flatMap((group) => group.labels);

  const changeMappings = (rosterSheets: readonly RosterSheet[]): void => {
    try {
      onSourceChange(readImportSource(rosterSheets));
      // The matches were confirmed for the names of the previous mapping.
      setDraft({ ...draft, earlierStudentByKey: new Map() });
    } catch (error) {
      showToast(describeImportError(error, t), 'danger');
    }
  };
  const returnToSource = async (): Promise<void> => {
    if (draft.edits.size === 0 || (await sheets.confirmDiscard())) onSourceChange(null);
  };
  const selectClasses = (): void =>
    sheets.open(
      <ClassSelectionSheet
        labels={labels}
        initialLabels={selectedLabels}
        targetName={targetClass?.name}
        onSave={(selection) => setDraft({ ...draft, selectedLabels: selection })}
      />,
    );

  const header = (
    <Column>
      <Row align="stretch">
        <Button
          fill
          isCompact
          variant="secondary"
          icon="swap-horizontal"
          label={t('rosterImport.swap')}
          onPress={() => changeMappings(source.sheets.map(swapSheetNames))}
        />
        <Button
          fill
          isCompact
          variant="secondary"
          icon="view-column-outline"
          label={t('rosterImport.columns.title')}
          onPress={() =>
            sheets.open(<ColumnsSheet initialSheets={source.sheets} onSave={changeMappings} />)
          }
        />
      </Row>
      {lines.length === 0 && (
        <Banner tone="danger" message={t('rosterImport.errors.noNamesFound')} />
      )}
      {namesakeCount > 0 && (
        <Banner
          icon="account-multiple-outline"
          message={t('rosterImport.namesakes.count', { count: namesakeCount })}
          action={{
            label: t('rosterImport.namesakes.action'),
            onPress: () => actions.resolveNamesakes(draft, setDraft),
          }}
        />
      )}
      <HistoryBanner
        entries={entries}
        earlier={earlier}
        matches={draft.earlierStudentByKey}
        onChange={(earlierStudentByKey) => setDraft({ ...draft, earlierStudentByKey })}
      />
      {(labels.length > 1 || notices.length > 0) && (
        <ListCard>
          {labels.length > 1 && (
            <ListRow
              title={t('rosterImport.classes.title')}
              subtitle={t('rosterImport.classes.summary', {
                selected: selectedLabels.length,
                total: labels.length,
              })}
              leading={<Avatar icon="account-group-outline" tone="accent" />}
              hasChevron
              onPress={selectClasses}
            />
          )}
          {notices.length > 0 && (
            <ListRow
              title={summarizeNotices(notices, t)}
              leading={<Avatar icon="playlist-remove" />}
              hasChevron
              onPress={() => sheets.open(<NoticesSheet notices={notices} />)}
            />
          )}
        </ListCard>
      )}
    </Column>
  );

  return (
    <Screen
      title={t('rosterImport.previewTitle')}
      overline={t('common.studentCount', { count: entries.length })}
      isScrollable={false}
      onBack={returnToSource}
      footer={
        <Button
          fill
          icon="check"
          label={getSubmitLabel(changedGroups, t)}
          disabled={changedGroups.length === 0}
          onPress={() => actions.submitDraft(draft)}
        />
      }
    >
      <PreviewList
        groups={groups}
        draft={draft}
        canRenameClasses={!targetClass}
        header={header}
        onDraftChange={setDraft}
      />
    </Screen>
  );
}
