import type { ReactElement } from 'react';
import { TextInputSheet, useSheets } from '@/components/sheets';
import {
  Button,
  Column,
  Field,
  IconButton,
  ListCard,
  ListRow,
  Row,
  Text,
  TextField,
} from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import type { LabelItem, LabelList } from './useLabelList';

const MAX_LABEL_LENGTH = 40;

interface LabelListEditorProps {
  list: LabelList;
  title: string;
  inputLabel: string;
  placeholder: string;
  /** Labels that one tap adds. */
  suggestions?: string[];
  /** Whether the item has recorded values, in which case removing it asks first. */
  hasValues: (itemId: string) => boolean;
}

/** Adds, renames, reorders and removes the items of a `useLabelList` draft. */
export function LabelListEditor({
  list,
  title,
  inputLabel,
  placeholder,
  suggestions = [],
  hasValues,
}: LabelListEditorProps): ReactElement {
  const { t } = useLocale();
  const sheets = useSheets();
  const { items, setItems } = list;
  const isFull = items.length >= list.maxCount;
  const unusedSuggestions = isFull ? [] : suggestions.filter((label) => !list.hasLabel(label));

  const moveItem = (item: LabelItem, toIndex: number): void => {
    const otherItems = items.filter(({ id }) => id !== item.id);
    setItems([...otherItems.slice(0, toIndex), item, ...otherItems.slice(toIndex)]);
  };
  const renameItem = ({ id, label }: LabelItem): void =>
    sheets.open(
      <TextInputSheet
        title={t('common.rename')}
        label={t('marking.labels.name')}
        initialText={label}
        maxLength={MAX_LABEL_LENGTH}
        getError={(text) => (list.hasLabel(text, id) ? t('marking.labels.duplicate') : undefined)}
        onSave={(text) =>
          setItems(items.map((item) => (item.id === id ? { id, label: text } : item)))
        }
      />,
    );
  const removeItem = async ({ id, label }: LabelItem): Promise<void> => {
    const isConfirmed =
      !hasValues(id) ||
      (await sheets.confirm({
        title: t('marking.labels.removeTitle', { label }),
        message: t('marking.labels.removeMessage'),
        confirmLabel: t('marking.labels.removeConfirm'),
        isDestructive: true,
      }));
    if (isConfirmed) setItems(items.filter((item) => item.id !== id));
  };

  return (
    <Column gap="lg">
      {items.length > 0 && (
        <Field label={title} hint={t('marking.labels.renameHint')}>
          <ListCard>
            {items.map((item, index) => (
              <ListRow
                key={item.id}
                title={item.label}
                maxTitleLines={4}
                onPress={() => renameItem(item)}
                trailing={
                  <Row gap="none">
                    <IconButton
                      icon="arrow-up"
                      variant="plain"
                      label={t('marking.labels.moveUp', { label: item.label })}
                      disabled={index === 0}
                      onPress={() => moveItem(item, index - 1)}
                    />
                    <IconButton
                      icon="arrow-down"
                      variant="plain"
                      label={t('marking.labels.moveDown', { label: item.label })}
                      disabled={index === items.length - 1}
                      onPress={() => moveItem(item, index + 1)}
                    />
                    <IconButton
                      icon="trash-can-outline"
                      variant="plain"
                      label={t('marking.labels.remove', { label: item.label })}
                      onPress={() => void removeItem(item)}
                    />
                  </Row>
                }
              />
            ))}
          </ListCard>
        </Field>
      )}
      {isFull && list.pendingText === '' ? (
        <Text variant="caption" color="textSecondary">
          {t('marking.labels.full', { max: list.maxCount })}
        </Text>
      ) : (
        <TextField
          label={inputLabel}
          placeholder={placeholder}
          maxLength={MAX_LABEL_LENGTH}
          value={list.pendingText}
          error={list.error}
          submitBehavior="submit"
          onChangeText={list.setPendingText}
          onSubmitEditing={list.commit}
          trailing={
            <IconButton
              icon="plus"
              label={t('common.add')}
              disabled={list.pendingText.trim() === ''}
              onPress={list.commit}
            />
          }
        />
      )}
      {unusedSuggestions.length > 0 && (
        <Row wrap>
          {unusedSuggestions.map((label) => (
            <Button
              key={label}
              isCompact
              variant="secondary"
              icon="plus"
              label={label}
              accessibilityLabel={t('marking.labels.suggestion', { label })}
              onPress={() => list.addLabel(label)}
            />
          ))}
        </Row>
      )}
    </Column>
  );
}
