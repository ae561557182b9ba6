import { finishRun, getRunDurationS, type OrienteeringRun } from '@chalkline/domain';
import { KeypadSheet } from '@/components/keypad';
import { useSheets, type MenuItem } from '@/components/sheets';
import { useLocale } from '@/hooks/useLocale';
import { useCourseChoice } from './useCourseChoice';
import type { RunEditor } from './useRunEditor';

const MAX_RUN_DURATION_S = 6 * 3600;

/** Returns the function that opens the corrections of `run`, one of the participant's `runs`. */
export function useRunMenu(
  editor: RunEditor,
): (run: OrienteeringRun, runs: readonly OrienteeringRun[]) => void {
  const { t } = useLocale();
  const sheets = useSheets();
  const chooseCourse = useCourseChoice(editor.courses);

  const confirmDeletion = async (run: OrienteeringRun): Promise<void> => {
    const isConfirmed = await sheets.confirmDeletion({
      title: t('orienteering.card.deleteRunTitle'),
      message: t('orienteering.card.deleteRunMessage', {
        name: editor.participantName,
        course: run.courseName,
      }),
    });
    if (isConfirmed) editor.updateRuns((runs) => runs.filter(({ id }) => id !== run.id));
  };

  return (run, runs) => {
    const isFinished = run.finishOffsetS !== null;
    const canReopen = isFinished && run === runs.at(-1) && editor.activeTimer !== null;
    const items: (MenuItem | false)[] = [
      {
        label: t('orienteering.card.editTime'),
        icon: 'timer-edit-outline',
        onPress: () =>
          sheets.open(
            <KeypadSheet
              title={editor.participantName}
              mode="time"
              initialValue={isFinished ? getRunDurationS(run) : null}
              min={1}
              max={MAX_RUN_DURATION_S}
              onSave={(durationS) =>
                editor.updateRun(run.id, (stored) =>
                  finishRun(stored, stored.startOffsetS + durationS),
                )
              }
            />,
          ),
      },
      canReopen && {
        label: t('orienteering.card.reopen'),
        icon: 'run',
        onPress: () => editor.updateRun(run.id, (stored) => ({ ...stored, finishOffsetS: null })),
      },
      editor.courses.length > 1 && {
        label: t('orienteering.card.changeCourse'),
        icon: 'map-marker-path',
        onPress: () =>
          chooseCourse(
            runs.filter((other) => other !== run),
            ({ name, controls }) =>
              editor.updateRun(run.id, (stored) => ({ ...stored, courseName: name, controls })),
          ),
      },
      {
        label: t('orienteering.card.deleteRun'),
        icon: 'trash-can-outline',
        isDestructive: true,
        onPress: () => confirmDeletion(run),
      },
    ];
    sheets.openMenu({
      title: t('orienteering.card.more'),
      items: items.filter((item) => item !== false),
    });
  };
}
