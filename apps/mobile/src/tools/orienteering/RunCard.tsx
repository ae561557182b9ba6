import {
  addCardPunches,
  addTimedPunch,
  evaluateRun,
  hasPunch,
  removePunch,
  type ControlEvaluation,
  type ControlStatus,
  type CourseControl,
  type OrienteeringMode,
  type OrienteeringRun,
} from '@chalkline/domain';
import type { ReactElement } from 'react';
import { useSheets } from '@/components/sheets';
import { Column, Text, type IconName } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import type { Tone } from '@/theme';
import { ControlGrid, ControlTile } from './ControlTile';
import type { RunEditor } from './useRunEditor';

const APPEARANCE_BY_STATUS: Record<ControlStatus, { tone?: Tone; icon?: IconName }> = {
  pending: {},
  found: { tone: 'success', icon: 'check-bold' },
  missed: { tone: 'danger', icon: 'close-thick' },
  wrong: { tone: 'danger', icon: 'close-thick' },
  outOfOrder: { tone: 'warning', icon: 'swap-horizontal-bold' },
};

interface RunCardProps {
  run: OrienteeringRun;
  mode: OrienteeringMode;
  editor: RunEditor;
}

/** The controls of one run. A tap is a timed punch during the run, and a tick after it. */
export function RunCard({ run, mode, editor }: RunCardProps): ReactElement {
  const { t, formatDuration } = useLocale();
  const sheets = useSheets();
  const isTimed = editor.activeTimer !== null && run.finishOffsetS === null;
  const evaluations = evaluateRun(run, mode);
  const courseEvaluations = evaluations.filter(({ status }) => status !== 'wrong');
  const otherEvaluations = editor.controls
    .filter((control) => !run.controls.some(({ id }) => id === control.id))
    .map(
      (control): ControlEvaluation =>
        evaluations.find((evaluation) => evaluation.control.id === control.id) ?? {
          control,
          status: 'pending',
          splitS: null,
        },
    )
    .filter(({ status }) => mode === 'setCourse' || status === 'wrong');

  const punch = (control: CourseControl): void =>
    editor.updateRun(run.id, (stored) =>
      isTimed
        ? addTimedPunch(stored, control, editor.getOffsetS())
        : addCardPunches(stored, [control]),
    );
  const remove = (control: CourseControl): void =>
    editor.updateRun(run.id, (stored) => removePunch(stored, control.id));

  const handlePress = ({ control, splitS }: ControlEvaluation): void => {
    if (!hasPunch(run, control.id)) return punch(control);
    if (splitS === null) return remove(control);
    // A timed punch cannot be entered again, so a second tap asks before it is removed.
    const repeatItem = {
      label: t('orienteering.card.punchAgain'),
      icon: 'repeat' as const,
      onPress: () => punch(control),
    };
    sheets.openMenu({
      title: `${t('orienteering.control', { code: control.code })} · ${formatDuration(splitS)}`,
      items: [
        ...(isTimed && mode === 'setCourse' ? [repeatItem] : []),
        {
          label: t('orienteering.card.removePunch'),
          icon: 'close',
          isDestructive: true,
          onPress: () => remove(control),
        },
      ],
    });
  };

  const getCaption = ({ control, status, splitS }: ControlEvaluation): string | undefined => {
    if (status === 'found' && splitS !== null) return formatDuration(splitS);
    if (mode === 'relayScore') return t('orienteering.points', { count: control.points });
    return status === 'pending' ? undefined : t(`orienteering.statuses.${status}`);
  };

  const renderTile = (evaluation: ControlEvaluation): ReactElement => {
    const { control, status } = evaluation;
    return (
      <ControlTile
        {...APPEARANCE_BY_STATUS[status]}
        key={control.id}
        code={control.code}
        caption={getCaption(evaluation)}
        label={`${t('orienteering.control', { code: control.code })}, ${t(`orienteering.statuses.${status}`)}`}
        isChecked={hasPunch(run, control.id)}
        onPress={() => handlePress(evaluation)}
      />
    );
  };

  return (
    <Column>
      <Text variant="caption" color="textSecondary">
        {t(isTimed ? 'orienteering.card.punchHint' : 'orienteering.card.tickHint')}
      </Text>
      <ControlGrid>{courseEvaluations.map(renderTile)}</ControlGrid>
      {otherEvaluations.length > 0 && (
        <>
          <Text variant="label" color="textSecondary">
            {t('orienteering.card.otherControls')}
          </Text>
          <ControlGrid>{otherEvaluations.map(renderTile)}</ControlGrid>
        </>
      )}
    </Column>
  );
}
