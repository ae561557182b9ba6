import { findUnusedCourseName, resolveCourses, type CourseDefinition } from '@chalkline/domain';
import type { ReactElement } from 'react';
import { useSheets } from '@/components/sheets';
import { Avatar, Button, Column, ListCard, ListRow, SectionHeader } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import type { SetupSectionProps } from './ControlsSection';
import { CourseSheet } from './CourseSheet';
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
