import { toggleMember, type CourseControl, type CourseDefinition } from '@chalkline/domain';
import { useState, type ReactElement } from 'react';
import { FormSheet, useCloseSheet, useSheets } from '@/components/sheets';
import { Banner, Button, Row } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import { ControlGrid, ControlTile } from './ControlTile';

interface CourseSheetProps {
  course: CourseDefinition;
  controls: readonly CourseControl[];
  onSave: (course: CourseDefinition) => void;
  onDelete: (() => void) | undefined;
}

export function CourseSheet({
  course,
  controls,
  onSave,
  onDelete,
}: CourseSheetProps): ReactElement {
  const { t } = useLocale();
  const sheets = useSheets();
  const closeSheet = useCloseSheet();
  const [controlIds, setControlIds] = useState(course.controlIds);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const { name } = course;

  const toggleControl = (controlId: string): void =>
    setControlIds((ids) => [...toggleMember(new Set(ids), controlId)]);
  const submitForm = (): void => {
    setWasSubmitted(true);
    if (controlIds.length === 0) return;
    closeSheet();
    onSave({ name, controlIds });
  };
  const confirmDeletion = async (): Promise<void> => {
    const isConfirmed = await sheets.confirmDeletion({
      title: t('orienteering.courses.deleteTitle', { name }),
      message: t('orienteering.courses.deleteMessage'),
    });
    if (!isConfirmed) return;
    closeSheet();
    onDelete?.();
  };

  return (
    <FormSheet
      title={t('orienteering.course', { name })}
      message={t('orienteering.courses.pick')}
      isDirty={controlIds !== course.controlIds}
      onSubmit={submitForm}
    >
      {wasSubmitted && controlIds.length === 0 && (
        <Banner tone="danger" message={t('orienteering.courses.empty')} />
      )}
      <ControlGrid>
        {controls.map(({ id, code }) => {
          const number = controlIds.indexOf(id) + 1;
          return (
            <ControlTile
              key={id}
              code={code}
              label={t('orienteering.control', { code })}
              caption={number > 0 ? t('orienteering.controls.position', { number }) : undefined}
              tone={number > 0 ? 'accent' : undefined}
              isChecked={number > 0}
              onPress={() => toggleControl(id)}
            />
          );
        })}
      </ControlGrid>
      <Row>
        <Button
          fill
          isCompact
          variant="secondary"
          label={t('orienteering.courses.clear')}
          disabled={controlIds.length === 0}
          onPress={() => setControlIds([])}
        />
        {onDelete && (
          <Button
            fill
            isCompact
            variant="danger"
            label={t('common.delete')}
            onPress={confirmDeletion}
          />
        )}
      </Row>
    </FormSheet>
  );
}
