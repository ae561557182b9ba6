import {
  compareNames,
  formatStudentName,
  MAX_FIRST_NAME_LENGTH,
  type ImportEntry,
} from '@chalkline/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { FormSheet, useCloseSheet } from '@/components/sheets';
import { Button, Text, TextField } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import { spacing } from '@/theme';

/** Further namesakes are asked about once these are resolved. */
const MAX_FIELD_COUNT = 12;

type FirstNameByKey = ReadonlyMap<string, string>;

interface NamesakeSheetProps {
  entries: readonly ImportEntry[];
  /** Returns the keys of the lines that would still display like a classmate. */
  findNamesakeKeys: (firstNameByKey: FirstNameByKey) => string[];
  onSave: (firstNameByKey: FirstNameByKey) => void;
  onNumber: () => void;
}

export function NamesakeSheet({
  entries,
  findNamesakeKeys,
  onSave,
  onNumber,
}: NamesakeSheetProps): ReactElement {
  const { t } = useLocale();
  const closeSheet = useCloseSheet();
  const [textByKey, setTextByKey] = useState<FirstNameByKey>(new Map());
  const [namesakeKeys, setNamesakeKeys] = useState<string[]>([]);
  const shownEntries = [...entries]
    .sort((left, right) =>
      compareNames(formatStudentName(left.student), formatStudentName(right.student)),
    )
    .slice(0, MAX_FIELD_COUNT);

  const submitForm = (): void => {
    const firstNameByKey = new Map([...textByKey].map(([key, text]) => [key, text.trim()]));
    const remainingKeys = findNamesakeKeys(firstNameByKey);
    setNamesakeKeys(remainingKeys);
    if (shownEntries.some(({ line }) => remainingKeys.includes(line.key))) return;
    closeSheet();
    onSave(firstNameByKey);
  };

  return (
    <FormSheet
      title={t('rosterImport.namesakes.title')}
      message={t('rosterImport.namesakes.message')}
      isDirty={textByKey.size > 0}
      onSubmit={submitForm}
    >
      <Button
        isCompact
        variant="secondary"
        icon="format-list-numbered"
        label={t('rosterImport.namesakes.number')}
        onPress={() => {
          closeSheet();
          onNumber();
        }}
      />
      {shownEntries.map(({ line, student }) => (
        <TextField
          key={line.key}
          label={t('rosterImport.namesakes.label', {
            name: line.sourceName,
            number: line.lineNumber,
          })}
          value={textByKey.get(line.key) ?? student.firstName}
          error={
            namesakeKeys.includes(line.key) ? t('rosterImport.namesakes.unresolved') : undefined
          }
          maxLength={MAX_FIRST_NAME_LENGTH}
          autoCapitalize="words"
          autoCorrect={false}
          trailing={
            <Text color="textSecondary" style={styles.initial}>
              {student.lastInitial && `${student.lastInitial}.`}
            </Text>
          }
          onChangeText={(text) => {
            setNamesakeKeys([]);
            setTextByKey(new Map(textByKey).set(line.key, text));
          }}
        />
      ))}
    </FormSheet>
  );
}

const styles = StyleSheet.create({ initial: { paddingRight: spacing.lg } });
