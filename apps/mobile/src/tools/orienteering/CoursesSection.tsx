import {
  findUnusedCourseName,
  resolveCourses,
  toggleMember,
  type CourseControl,
  type CourseDefinition,
} from '@chalkline/domain';
import { useState, type ReactElement } from 'react';
import { FormSheet, useCloseSheet, useSheets } from '@/components/sheets';
import {
  Avatar,
  Banner,
  Button,
  Column,
  ListCard,
  ListRow,
  Row,
  SectionHeader,
} from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import type { SetupSectionProps } from './ControlsSection';
import { ControlGrid, ControlTile } from './ControlTile';
import { formatCourseCodes } from './orienteeringFormat';

/** Lists the courses, each an ordered selection of the controls. */
export function CoursesSection({ setup, onChange }: SetupSectionProps): ReactElement {
  const { t } = useLocale();
  const sheets = useSheets();
  const { settings, controls } = setup;
  const courses = resolveCourses(settings.courses, controls);
  const definitions = courses.map((course): CourseDefinition => ({
    name: course.name,
    controlIds: course.controls.map(({ id }) => id),
  }));
  const unusedName = findUnusedCourseName(courses.map(({ name }) => name));

  const openCourse = (name: string): void => {
    const others = definitions.filter((definition) => definition.name !== name);
    const stored = definitions.find((definition) => definition.name === name);
    const saveCourses = (nextCourses: CourseDefinition[]): void =>
      onChange({ ...setup, settings: { ...settings, courses: nextCourses } });
    sheets.open(
      <CourseSheet
        course={stored ?? { name, controlIds: [] }}
        controls={controls}
        onSave={(course) =>
          saveCourses([...others, course].sort((left, right) => (left.name < right.name ? -1 : 1)))
        }
        onDelete={stored && others.length > 0 ? () => saveCourses(others) : undefined}
      />,
    );
  };

  return (
    <Column>
      <SectionHeader
        title={t('orienteering.courses.title')}
        subtitle={t('orienteering.courses.hint')}
        action={
          unusedName && (
            <Button
              variant="link"
              icon="plus"
              label={t('common.add')}
              accessibilityLabel={t('orienteering.courses.add')}
              onPress={() => openCourse(unusedName)}
            />
          )
        }
      />
      <ListCard>
        {courses.map((course) => (
          <ListRow
            key={course.name}
            leading={<Avatar icon="map-marker-path" tone="accent" />}
            title={t('orienteering.course', { name: course.name })}
            subtitle={
              settings.courses?.length
                ? formatCourseCodes(course, settings.mode)
                : t('orienteering.courses.allControls')
            }
            hasChevron
            onPress={() => openCourse(course.name)}
          />
        ))}
      </ListCard>
    </Column>
  );
}

interface CourseSheetProps {
  course: CourseDefinition;
  controls: readonly CourseControl[];
  onSave: (course: CourseDefinition) => void;
  onDelete: (() => void) | undefined;
}

function CourseSheet({ course, controls, onSave, onDelete }: CourseSheetProps): ReactElement {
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
