import type { Course, OrienteeringRun } from '@chalkline/domain';
import { useSheets } from '@/components/sheets';
import { useLocale } from '@/hooks/useLocale';

type ChooseCourse = (
  previousRuns: readonly OrienteeringRun[],
  onChoose: (course: Course) => void,
) => void;

/** Returns the function that asks for one of `courses`, or takes the only one without asking. */
export function useCourseChoice(courses: readonly Course[]): ChooseCourse {
  const { t } = useLocale();
  const sheets = useSheets();
  return (previousRuns, onChoose) => {
    if (courses.length === 1 && courses[0]) {
      onChoose(courses[0]);
      return;
    }
    sheets.openMenu({
      title: t('orienteering.courses.choose'),
      items: courses.map((course) => {
        const wasRun = previousRuns.some((run) => run.courseName === course.name);
        return {
          label: t('orienteering.course', { name: course.name }),
          description: wasRun
            ? t('orienteering.courses.alreadyRun')
            : t('orienteering.controlCount', { count: course.controls.length }),
          icon: wasRun ? 'check' : 'map-marker-path',
          onPress: () => onChoose(course),
        };
      }),
    });
  };
}
