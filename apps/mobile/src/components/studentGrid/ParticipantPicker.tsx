import { useState, type ReactElement } from 'react';
import { Sheet, useCloseSheet, useSheets } from '@/components/sheets';
import { Avatar, Button, Chip, ListRow, Row } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import {
  filterPresent,
  formatNameWithStatus,
  listStudentIds,
  type RosterEntry,
} from '@/hooks/useRoster';

interface ParticipantPickerProps {
  roster: readonly RosterEntry[];
  selectedIds: readonly string[];
  onChange: (selectedIds: string[]) => void;
}

/** A list row that shows how many students take part and opens a sheet to choose them. */
export function ParticipantPicker(props: ParticipantPickerProps): ReactElement {
  const { t } = useLocale();
  const sheets = useSheets();
  return (
    <ListRow
      leading={<Avatar icon="account-group-outline" tone="accent" />}
      title={t('tools.participants')}
      subtitle={t('tools.participantCount', {
        selected: props.selectedIds.length,
        total: filterPresent(props.roster).length,
      })}
      hasChevron
      onPress={() => sheets.open(<ParticipantSheet {...props} />)}
    />
  );
}

function ParticipantSheet({
  roster,
  selectedIds: initialIds,
  onChange,
}: ParticipantPickerProps): ReactElement {
  const { t } = useLocale();
  const closeSheet = useCloseSheet();
  const [selectedIds, setSelectedIds] = useState(initialIds);
  const selectStudents = (ids: string[]): void => {
    setSelectedIds(ids);
    onChange(ids);
  };
  const toggleStudent = (id: string): void =>
    selectStudents(
      selectedIds.includes(id)
        ? selectedIds.filter((selectedId) => selectedId !== id)
        : [...selectedIds, id],
    );
  const presentIds = listStudentIds(filterPresent(roster));
  return (
    <Sheet
      title={t('tools.participants')}
      message={t('tools.participantCount', {
        selected: selectedIds.length,
        total: presentIds.length,
      })}
      footer={<Button label={t('common.done')} onPress={closeSheet} />}
    >
      <Row>
        <Button
          fill
          isCompact
          variant="secondary"
          label={t('tools.selectAll')}
          onPress={() => selectStudents(presentIds)}
        />
        <Button
          fill
          isCompact
          variant="secondary"
          label={t('tools.selectNone')}
          onPress={() => selectStudents([])}
        />
      </Row>
      <Row wrap>
        {roster.map(({ student, name, status }) => (
          <Chip
            key={student.id}
            label={formatNameWithStatus({ name, status }, { t })}
            disabled={status !== 'present'}
            isSelected={selectedIds.includes(student.id)}
            onPress={() => toggleStudent(student.id)}
          />
        ))}
      </Row>
    </Sheet>
  );
}
