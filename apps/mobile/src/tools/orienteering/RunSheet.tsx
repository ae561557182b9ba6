import {
  addCardPunches,
  createRun,
  findUnfinishedRun,
  finishRun,
  getRunDurationS,
  hasPunch,
  MAX_RUN_COUNT,
  summarizeRuns,
  type OrienteeringPayload,
  type OrienteeringRun,
} from '@chalkline/domain';
import { useEffect, useState, type ReactElement } from 'react';
import { Sheet, useCloseSheet } from '@/components/sheets';
import { Badge, Button, ChipGroup, Column, IconButton, Row, Text } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import { useRow } from '@/hooks/useRows';
import { useServices } from '@/hooks/useRuntime';
import { formatScore } from './orienteeringFormat';
import type { OrienteeringResult } from './participants';
import { RunCard } from './RunCard';
import { RunClock } from './RunClock';
import { useCourseChoice } from './useCourseChoice';
import { useIsOverdue } from './useIsOverdue';
import { useRunEditor, type RunEditor } from './useRunEditor';
import { useRunMenu } from './useRunMenu';

/** Shows a participant's runs, and records their punches, finishes and corrections. */
export function RunSheet({ result }: { result: OrienteeringResult }): ReactElement | null {
  const { t } = useLocale();
  const closeSheet = useCloseSheet();
  const editor = useRunEditor(result);
  const storedResult = useRow('result', result.id);
  const payload = storedResult?.tool === 'orienteering' ? storedResult.payload : undefined;
  const [selectedRunId, setSelectedRunId] = useState<string>();
  const run = payload?.runs.find(({ id }) => id === selectedRunId) ?? payload?.runs.at(-1);

  useEffect(() => {
    if (!run) closeSheet();
  }, [run, closeSheet]);
  if (!payload || !run) return null;

  return (
    <Sheet
      title={editor.participantName}
      message={payload.teamId ? t('orienteering.card.appliesToTeam') : undefined}
      footer={<RunActions payload={payload} run={run} editor={editor} />}
    >
      {payload.runs.length > 1 && (
        <ChipGroup
          isScrollable
          label={t('orienteering.card.runs')}
          options={payload.runs.map(({ id, courseName }, index) => ({
            value: id,
            label: t('orienteering.card.runNumber', { number: index + 1, name: courseName }),
          }))}
          value={run.id}
          onChange={setSelectedRunId}
        />
      )}
      <RunHeader payload={payload} run={run} editor={editor} />
      <RunCard run={run} payload={payload} editor={editor} />
    </Sheet>
  );
}

interface RunPartProps {
  payload: OrienteeringPayload;
  run: OrienteeringRun;
  editor: RunEditor;
}

function RunHeader({ payload, run, editor }: RunPartProps): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const openRunMenu = useRunMenu(editor);
  const { activeTimer } = editor;
  const runPayload = { ...payload, runs: [run] };
  const { isFinished, exceedsTimeLimit } = summarizeRuns(runPayload);
  const isOverdue = useIsOverdue(activeTimer, run, payload.timeLimitS);
  return (
    <Row>
      <Column gap="none" fill>
        <Text variant="overline" color="textSecondary">
          {`${t('orienteering.course', { name: run.courseName })} · ${formatScore(runPayload, locale)}`}
        </Text>
        {activeTimer && !isFinished ? (
          <RunClock variant="figure" color="accent" timerState={activeTimer} run={run} />
        ) : (
          <Text variant="figure">
            {isFinished
              ? locale.formatDuration(getRunDurationS(run))
              : t('orienteering.notFinished')}
          </Text>
        )}
      </Column>
      {(isOverdue || exceedsTimeLimit) && (
        <Badge tone="danger" icon="alarm" label={t('orienteering.overLimit')} />
      )}
      <IconButton
        icon="pencil-outline"
        label={t('orienteering.card.more')}
        onPress={() => openRunMenu(run, payload.runs)}
      />
    </Row>
  );
}

function RunActions({ payload, run, editor }: RunPartProps): ReactElement {
  const { t } = useLocale();
  const { generateId } = useServices();
  const closeSheet = useCloseSheet();
  const chooseCourse = useCourseChoice(editor.courses);
  const { activeTimer, getOffsetS, updateRun, updateRuns } = editor;
  const isCardComplete = run.controls.every(({ id }) => hasPunch(run, id));
  const canStartRun =
    activeTimer && !findUnfinishedRun(payload) && payload.runs.length < MAX_RUN_COUNT;
  const completeCard = (stored: OrienteeringRun): OrienteeringRun =>
    addCardPunches(stored, stored.controls);

  const startRun = (): void =>
    chooseCourse(payload.runs, (course) => {
      updateRuns((runs) => [...runs, createRun(generateId(), course, getOffsetS())]);
      closeSheet();
    });

  // Every state has the same two rows, so that the controls above them never move under a finger.
  return (
    <>
      <Row align="stretch">
        <Button
          fill
          variant="secondary"
          icon="check-all"
          label={t('orienteering.card.tickAll')}
          disabled={isCardComplete}
          onPress={() => updateRun(run.id, completeCard)}
        />
        {activeTimer && (
          <Button
            fill
            variant="secondary"
            icon="run-fast"
            label={t('orienteering.card.sendOut')}
            disabled={!canStartRun}
            onPress={startRun}
          />
        )}
      </Row>
      {activeTimer && run.finishOffsetS === null ? (
        <Button
          icon="flag-checkered"
          label={t('orienteering.card.finish')}
          onPress={() => updateRun(run.id, (stored) => finishRun(stored, getOffsetS()))}
        />
      ) : (
        <Button icon="check" label={t('common.done')} onPress={closeSheet} />
      )}
    </>
  );
}
