import {
  assertRosterSize,
  detectRosterSheets,
  MAX_ROSTER_BYTES,
  readRosterText,
  RosterError,
  type RosterGrid,
} from '@chalkline/domain';
import { readRosterFile } from '@chalkline/domain/rosterFile';
import { useState, type ReactElement } from 'react';
import { useSheets } from '@/components/sheets';
import {
  Avatar,
  Banner,
  Button,
  Column,
  Icon,
  ListCard,
  ListRow,
  LoadingState,
  Row,
  Screen,
  Text,
  TextField,
} from '@/components/ui';
import { ClassValuesSheet } from '@/features/classes/ClassValuesSheet';
import { useLocale } from '@/hooks/useLocale';
import { useRuntime } from '@/hooks/useRuntime';
import { readImportSource, type ImportDestination, type ImportSource } from './importDraft';
import { describeImportError } from './importError';

/** A table without names still opens the preview, where its columns can be assigned. */
function readGrids(grids: RosterGrid[]): ImportSource {
  const source = readImportSource(detectRosterSheets(grids));
  const hasColumns = source.sheets.some(({ mapping }) => mapping.fields.length > 1);
  if (source.lines.length === 0 && !hasColumns) throw new RosterError({ code: 'noNamesFound' });
  return source;
}

/** Typing adds one line at a time, so several lines in an empty field were pasted. */
function isPastedList(previousText: string, text: string): boolean {
  return previousText.trim() === '' && text.trim().includes('\n');
}

interface SourceStepProps {
  destination: ImportDestination;
  text: string;
  onTextChange: (text: string) => void;
  onRead: (source: ImportSource) => void;
  onAddOneByOne: (classId: string) => void;
}

export function SourceStep({
  destination: { targetClass, schoolYear },
  text,
  onTextChange,
  onRead,
  onAddOneByOne,
}: SourceStepProps): ReactElement {
  const { t } = useLocale();
  const { services, syncEngine } = useRuntime();
  const sheets = useSheets();
  const [textError, setTextError] = useState<string>();
  const [fileError, setFileError] = useState<string>();
  const [isReading, setIsReading] = useState(false);

  const previewText = (listText: string): void => {
    if (listText.trim() === '') return setTextError(t('rosterImport.emptyText'));
    try {
      onRead(readGrids([readRosterText(listText)]));
    } catch (error) {
      setTextError(describeImportError(error, t));
    }
  };

  const changeText = (nextText: string): void => {
    setTextError(undefined);
    setFileError(undefined);
    // Text past the size limit is refused without being laid out in the field.
    const isTooLarge = nextText.length > MAX_ROSTER_BYTES;
    if (!isTooLarge) onTextChange(nextText);
    if (isTooLarge || isPastedList(text, nextText)) previewText(nextText);
  };

  const previewFile = async (): Promise<void> => {
    const file = await services.pickFile(assertRosterSize);
    if (!file) return;
    setIsReading(true);
    onRead(readGrids(await readRosterFile(file.bytes, file.name)));
  };
  const chooseFile = (): void => {
    setTextError(undefined);
    setFileError(undefined);
    previewFile()
      .catch((error: unknown) => setFileError(describeImportError(error, t)))
      .finally(() => setIsReading(false));
  };

  const addOneByOne = (): void => {
    if (targetClass) return onAddOneByOne(targetClass.id);
    sheets.open(
      <ClassValuesSheet
        defaultValues={{ name: '', level: '', schoolYear }}
        submitLabel={t('classes.form.create')}
        onSubmit={(values) => {
          const id = services.generateId();
          syncEngine.writeRows([{ table: 'class', row: { id, ...values } }]);
          onAddOneByOne(id);
        }}
      />,
    );
  };

  return (
    <Screen
      title={t(targetClass ? 'rosterImport.title' : 'rosterImport.newClassTitle')}
      overline={targetClass?.name ?? schoolYear}
      footer={
        <Button
          fill
          label={t('rosterImport.showPreview')}
          disabled={isReading}
          onPress={() => previewText(text)}
        />
      }
    >
      {isReading ? (
        <LoadingState message={t('rosterImport.reading')} />
      ) : (
        <Column gap="lg">
          {fileError ? <Banner tone="danger" message={fileError} /> : null}
          <TextField
            multiline
            label={t('rosterImport.pasteLabel')}
            placeholder={t('rosterImport.pastePlaceholder')}
            hint={t('rosterImport.pasteHint')}
            error={textError}
            autoCapitalize="words"
            autoCorrect={false}
            value={text}
            onChangeText={changeText}
          />
          <ListCard>
            <ListRow
              title={t('rosterImport.chooseFile')}
              subtitle={t('rosterImport.chooseFileHint')}
              leading={<Avatar icon="file-import-outline" tone="accent" />}
              hasChevron
              onPress={chooseFile}
            />
            <ListRow
              title={t('rosterImport.addOneByOne')}
              subtitle={t('rosterImport.addOneByOneHint')}
              leading={<Avatar icon="account-plus-outline" tone="info" />}
              hasChevron
              onPress={addOneByOne}
            />
          </ListCard>
          <Row align="flex-start">
            <Icon name="shield-check-outline" size={18} color="success" />
            <Column fill>
              <Text variant="caption" color="textSecondary">
                {t('rosterImport.privacy')}
              </Text>
            </Column>
          </Row>
        </Column>
      )}
    </Screen>
  );
}
