import {
  addCardPunches,
  addTimedPunch,
  evaluateRun,
  hasPunch,
  removePunch,
  type ControlEvaluation,
  type ControlStatus,
  type CourseControl,
  type OrienteeringPayload,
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
const COUNTED_APPEARANCE = { tone: 'neutral', icon: 'check' } as const;

interface RunCardProps {
  run: OrienteeringRun;
  payload: OrienteeringPayload;
  editor: RunEditor;
}

/** The controls of one run. A tap is a timed punch during the run, and a tick after it. */
export function RunCard({ run, payload, editor }: RunCardProps): ReactElement {
  const { t, formatDuration } = useLocale();
  const sheets = useSheets();
  const isTimed = editor.activeTimer !== null && run.finishOffsetS === null;
  const { mode } = payload;
  const evaluations = evaluateRun(run, mode);
  const countedControlIds = payload.runs
    .filter(({ id }) => id !== run.id)
    .flatMap((otherRun) => evaluateRun(otherRun, mode))
    .flatMap(({ control, status }) => (status === 'found' ? [control.id] : []));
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

  const recordPunch = (control: CourseControl): void =>
    editor.updateRun(run.id, (stored) =>
      isTimed
        ? addTimedPunch(stored, control, editor.getOffsetS())
        : addCardPunches(stored, [control]),
    );
  const deletePunch = (control: CourseControl): void =>
    editor.updateRun(run.id, (stored) => removePunch(stored, control.id));

  const handlePress = ({ control, splitS }: ControlEvaluation): void => {
    if (!hasPunch(run, control.id)) return recordPunch(control);
    if (splitS === null) return deletePunch(control);
    // A timed punch cannot be entered again, so a second tap asks before it is removed.
    const repeatItem = {
      label: t('orienteering.card.punchAgain'),
      icon: 'repeat' as const,
      onPress: () => recordPunch(control),
    };
    sheets.openMenu({
      title: `${t('orienteering.control', { code: control.code })} · ${formatDuration(splitS)}`,
      items: [
        ...(isTimed && mode === 'setCourse' ? [repeatItem] : []),
        {
          label: t('orienteering.card.removePunch'),
          icon: 'close',
          isDestructive: true,
          onPress: () => deletePunch(control),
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
    const isPunched = hasPunch(run, control.id);
    // A set course requires each of its controls, even one that another run has scored.
    const isCounted = mode !== 'setCourse' && !isPunched && countedControlIds.includes(control.id);
    const caption = isCounted ? t('orienteering.card.counted') : getCaption(evaluation);
    const title = t('orienteering.control', { code: control.code });
    return (
      <ControlTile
        {...(isCounted ? COUNTED_APPEARANCE : APPEARANCE_BY_STATUS[status])}
        key={control.id}
        code={control.code}
        caption={caption}
        label={caption ? `${title}, ${caption}` : title}
        isChecked={isPunched}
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
