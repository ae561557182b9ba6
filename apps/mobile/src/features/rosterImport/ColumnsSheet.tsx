import {
  assignRosterColumn,
  detectRosterMapping,
  type RosterField,
  type RosterMapping,
  type RosterSheet,
} from '@chalkline/domain';
import { useState, type ReactElement } from 'react';
import { FormSheet, useCloseSheet, useSheets } from '@/components/sheets';
import {
  Avatar,
  ChipGroup,
  Column,
  ListCard,
  ListRow,
  ToggleRow,
  type IconName,
} from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';

const SAMPLE_COUNT = 3;
const MAX_SAMPLE_LENGTH = 60;
const FIELD_ICONS: Record<RosterField, IconName> = {
  fullName: 'card-account-details-outline',
  firstName: 'account-outline',
  lastName: 'account-box-outline',
  sex: 'gender-male-female',
  birthDate: 'cake-variant-outline',
  classLabel: 'account-group-outline',
  preferredFirstName: 'account-heart-outline',
  preferredLastName: 'account-star-outline',
  role: 'badge-account-outline',
};

/** Returns the first values of a column, below its header. */
function sampleColumn({ grid, mapping }: RosterSheet, columnIndex: number): string {
  const samples: string[] = [];
  for (const row of grid.rows.slice((mapping.headerRowIndex ?? -1) + 1)) {
    const cell = row[columnIndex];
    if (cell && samples.push(cell) === SAMPLE_COUNT) break;
  }
  const text = samples.join(' · ');
  return text.length > MAX_SAMPLE_LENGTH ? `${text.slice(0, MAX_SAMPLE_LENGTH)}…` : text;
}

interface MappingEditorProps {
  sheet: RosterSheet;
  onChange: (mapping: RosterMapping) => void;
}

function ColumnList({ sheet, onChange }: MappingEditorProps): ReactElement {
  const { t } = useLocale();
  const sheets = useSheets();
  const { grid, mapping } = sheet;
  const headerRow = grid.rows[mapping.headerRowIndex ?? -1];
  const getFieldLabel = (field: RosterField | null): string =>
    t(field ? `rosterImport.columns.fields.${field}` : 'rosterImport.columns.ignored');

  const openFieldMenu = (columnIndex: number, title: string): void =>
    sheets.openMenu({
      title,
      message: t('rosterImport.columns.choose'),
      items: [...(Object.keys(FIELD_ICONS) as RosterField[]), null].map((field) => ({
        label: getFieldLabel(field),
        icon: field ? FIELD_ICONS[field] : 'eye-off-outline',
        onPress: () => onChange(assignRosterColumn(mapping, columnIndex, field)),
      })),
    });

  return (
    <Column gap="none">
      {mapping.fields.map((field, index) => {
        const sample = sampleColumn(sheet, index);
        if (!sample && !field) return null;
        const title = headerRow?.[index] || t('rosterImport.columns.column', { number: index + 1 });
        return (
          <ListRow
            key={index}
            title={`${title} → ${getFieldLabel(field)}`}
            titleColor={field ? 'text' : 'textSecondary'}
            subtitle={sample}
            leading={
              <Avatar
                icon={field ? FIELD_ICONS[field] : 'eye-off-outline'}
                tone={field ? 'accent' : 'neutral'}
              />
            }
            hasChevron
            onPress={() => openFieldMenu(index, title)}
          />
        );
      })}
    </Column>
  );
}

function MappingOptions({ sheet: { grid, mapping }, onChange }: MappingEditorProps): ReactElement {
  const { t } = useLocale();
  const nameOptions = mapping.fields.includes('fullName')
    ? (['hasSingleLastNames', 'isMarkInverted'] as const)
    : [];
  const findHeaderRowIndex = (): number =>
    detectRosterMapping(grid).headerRowIndex ?? grid.rows.findIndex((row) => row.some(Boolean));
  return (
    <ListCard>
      <ToggleRow
        title={t('rosterImport.columns.hasHeader')}
        value={mapping.headerRowIndex !== null}
        onChange={(hasHeader) =>
          onChange({ ...mapping, headerRowIndex: hasHeader ? findHeaderRowIndex() : null })
        }
      />
      {nameOptions.map((option) => (
        <ToggleRow
          key={option}
          title={t(`rosterImport.columns.${option}`)}
          subtitle={t(`rosterImport.columns.${option}Hint`)}
          value={mapping[option] ?? false}
          onChange={(value) => onChange({ ...mapping, [option]: value })}
        />
      ))}
    </ListCard>
  );
}

interface ColumnsSheetProps {
  initialSheets: readonly RosterSheet[];
  onSave: (rosterSheets: readonly RosterSheet[]) => void;
}

/** Lets the teacher say what each column of each worksheet holds. */
export function ColumnsSheet({ initialSheets, onSave }: ColumnsSheetProps): ReactElement {
  const { t } = useLocale();
  const closeSheet = useCloseSheet();
  const [rosterSheets, setRosterSheets] = useState(initialSheets);
  const [sheetIndex, setSheetIndex] = useState(0);
  const sheet = rosterSheets[sheetIndex];
  const setMapping = (mapping: RosterMapping): void =>
    setRosterSheets(rosterSheets.map((other) => (other === sheet ? { ...other, mapping } : other)));
  return (
    <FormSheet
      title={t('rosterImport.columns.title')}
      isDirty={rosterSheets !== initialSheets}
      submitLabel={t('common.done')}
      onSubmit={() => {
        closeSheet();
        onSave(rosterSheets);
      }}
    >
      {rosterSheets.length > 1 && (
        <ChipGroup
          isScrollable
          label={t('rosterImport.columns.sheet')}
          options={rosterSheets.map(({ grid }, value) => ({ value, label: grid.sheetName ?? '' }))}
          value={sheetIndex}
          onChange={setSheetIndex}
        />
      )}
      {sheet && <ColumnList sheet={sheet} onChange={setMapping} />}
      {sheet && <MappingOptions sheet={sheet} onChange={setMapping} />}
    </FormSheet>
  );
}
