import { toggleMember } from '@chalkline/domain';
import { useState, type ReactElement } from 'react';
import { Sheet, useCloseSheet } from '@/components/sheets';
import { Button, Chip, Row } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';

interface ClassSelectionSheetProps {
  labels: readonly string[];
  initialLabels: readonly string[];
  /** The class that the selected students join, if there is one. */
  targetName: string | undefined;
  onSave: (labels: ReadonlySet<string>) => void;
}

/** Chooses which classes of a list are imported. */
export function ClassSelectionSheet({
  labels,
  initialLabels,
  targetName,
  onSave,
}: ClassSelectionSheetProps): ReactElement {
  const { t } = useLocale();
  const closeSheet = useCloseSheet();
  const [selectedLabels, setSelectedLabels] = useState<ReadonlySet<string>>(new Set(initialLabels));
  const isAllSelected = selectedLabels.size === labels.length;
  return (
    <Sheet
      title={t('rosterImport.classes.title')}
      message={
        targetName
          ? t('rosterImport.classes.mergeMessage', { name: targetName })
          : t('rosterImport.classes.createMessage')
      }
      footer={
        <Row align="stretch">
          <Button
            fill
            variant="secondary"
            label={t(
              isAllSelected ? 'rosterImport.classes.selectNone' : 'rosterImport.classes.selectAll',
            )}
            onPress={() => setSelectedLabels(new Set(isAllSelected ? [] : labels))}
          />
          <Button
            fill
            label={t('common.done')}
            disabled={selectedLabels.size === 0}
            onPress={() => {
              closeSheet();
              onSave(selectedLabels);
            }}
          />
        </Row>
      }
    >
      <Row wrap>
        {labels.map((label) => (
          <Chip
            key={label}
            label={label || t('rosterImport.classes.unlabelled')}
            isSelected={selectedLabels.has(label)}
            onPress={() => setSelectedLabels(toggleMember(selectedLabels, label))}
          />
        ))}
      </Row>
    </Sheet>
  );
}
