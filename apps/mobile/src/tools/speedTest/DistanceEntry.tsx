import { buildTimedRunPayload, type TimedProtocol } from '@chalkline/domain';
import type { RowChange } from '@chalkline/sync';
import { useState, type ReactElement } from 'react';
import { ValueEntryList, type ValueEntry } from '@/components/keypad';
import { useSheets } from '@/components/sheets';
import { Button, SegmentedControl } from '@/components/ui';
import { UndoButton } from '@/components/UndoButton';
import { useLocale } from '@/hooks/useLocale';
import { filterPresent, type RosterEntry } from '@/hooks/useRoster';
import { formatDistance, ToolScreen, useInstanceResults } from '../shared';
import { formatTestOverline } from './masFormat';
import type { RunProps } from './RunScreen';
import { filterListedStudents, getLapDistanceM } from './speedTestSettings';
import { useDistanceCheck } from './useDistanceCheck';
import { useSpeedTestWriter } from './useSpeedTestWriter';

const FIELDS = ['total', 'laps', 'remainder'] as const;
const MAX_DISTANCE_M = 99_999;

interface DistanceEntryProps extends RunProps<TimedProtocol> {
  onDone: () => void;
}

/** Takes each student's distance, as a total or as laps plus a remainder. */
export function DistanceEntry({
  context,
  clock,
  settings,
  protocol,
  onDone,
}: DistanceEntryProps): ReactElement {
  const locale = useLocale();
  const { t, formatNumber } = locale;
  const sheets = useSheets();
  const writer = useSpeedTestWriter(context);
  const checkDistance = useDistanceCheck();
  const resultByStudentId = useInstanceResults(context.instanceId, 'mas');
  const tallyByStudentId = useInstanceResults(context.instanceId, 'lapTally');
  const [field, setField] = useState<(typeof FIELDS)[number]>(
    tallyByStudentId.size > 0 ? 'remainder' : 'total',
  );
  const lapDistanceM = getLapDistanceM(settings);
  const students = filterListedStudents(context.roster, settings);

  const getValues = (studentId: string) => {
    const total = resultByStudentId.get(studentId)?.payload.distanceM ?? null;
    const countedLaps = tallyByStudentId.get(studentId)?.payload.lapCount ?? 0;
    if (total === null) return { total, laps: countedLaps, remainder: null };
    return { total, laps: Math.floor(total / lapDistanceM), remainder: total % lapDistanceM };
  };

  const buildDistanceChange = (studentId: string, distanceM: number): RowChange =>
    writer.buildResultChange(studentId, 'mas', buildTimedRunPayload(protocol, distanceM));

  const commitValue = async (studentId: string, value: number | null): Promise<boolean> => {
    const values = getValues(studentId);
    const name = students.find(({ student }) => student.id === studentId)?.name ?? '';
    if (value === values[field]) return true;
    if (field === 'laps' && values.total === null) {
      writer.record(name, writer.buildTallyChanges(studentId, value ?? 0));
      return true;
    }
    if (value === null) {
      const keptLapCount = field === 'remainder' ? values.laps : 0;
      writer.record(name, writer.buildTallyChanges(studentId, keptLapCount));
      return true;
    }
    const distanceM = {
      total: value,
      laps: toDistanceM(value, lapDistanceM, values.remainder ?? 0),
      remainder: toDistanceM(values.laps, lapDistanceM, value),
    }[field];
    if (!(await checkDistance(protocol, distanceM))) return false;
    writer.record(name, [buildDistanceChange(studentId, distanceM)]);
    return true;
  };

  const showResults = async (): Promise<void> => {
    const wholeLapRuns = filterPresent(students)
      .map(({ student, name }) => ({ id: student.id, name, ...getValues(student.id) }))
      .filter(({ total, laps }) => total === null && laps > 0)
      .map((run) => ({ ...run, distanceM: toDistanceM(run.laps, lapDistanceM, 0) }));
    const runs = wholeLapRuns
      .map(({ name, distanceM }) => `${name} · ${formatDistance(distanceM, locale)}`)
      .join('\n');
    const isConfirmed =
      wholeLapRuns.length === 0 ||
      (await sheets.confirm({
        title: t('speedTest.wholeLapsTitle'),
        message: t('speedTest.wholeLapsMessage', { runs }),
        confirmLabel: t('speedTest.saveWholeLaps'),
      }));
    if (!isConfirmed) return;
    clock.end(wholeLapRuns.map(({ id, distanceM }) => buildDistanceChange(id, distanceM)));
    onDone();
  };

  const buildEntry = ({ student, name, status }: RosterEntry): ValueEntry => {
    const payload = resultByStudentId.get(student.id)?.payload;
    const { total, laps, remainder } = getValues(student.id);
    const lapsText = laps > 0 ? t('tools.lapCount', { count: laps }) : undefined;
    const valueTexts = {
      total: total === null ? undefined : formatDistance(total, locale),
      laps: lapsText,
      remainder: remainder === null ? undefined : `+${formatDistance(remainder, locale)}`,
    };
    const masText = payload && t('speedTest.masValue', { value: formatNumber(payload.masKmh, 1) });
    const vo2maxText =
      payload && t('speedTest.vo2maxValue', { value: formatNumber(payload.vo2max, 1) });
    const details = {
      total: [masText ?? lapsText, vo2maxText],
      laps: [valueTexts.total, masText],
      remainder: [lapsText, masText],
    };
    return {
      id: student.id,
      name,
      detail: details[field].filter(Boolean).join(' · '),
      valueText: valueTexts[field],
      unavailableLabel: status === 'present' ? undefined : t(`common.attendance.${status}`),
    };
  };

  return (
    <ToolScreen
      context={context}
      title={t('speedTest.distances')}
      overline={formatTestOverline(context, protocol, locale)}
      hidesExport
      isScrollable={false}
    >
      <SegmentedControl
        label={t('speedTest.distances')}
        options={FIELDS.map((value) => ({
          value,
          label: t(`speedTest.fields.${value}`),
          description: t(`speedTest.fieldUnits.${value}`, {
            distance: formatDistance(lapDistanceM, locale),
          }),
        }))}
        value={field}
        onChange={setField}
      />
      <ValueEntryList
        key={field}
        entries={students.map(buildEntry)}
        mode="integer"
        onCommit={commitValue}
        footer={
          <>
            <UndoButton scopeId={context.instanceId} />
            <Button fill icon="check" label={t('speedTest.seeResults')} onPress={showResults} />
          </>
        }
      />
    </ToolScreen>
  );
}

/** Capped, so that a mistyped lap count stays within the server's range. */
function toDistanceM(lapCount: number, lapDistanceM: number, remainderM: number): number {
  return Math.min(MAX_DISTANCE_M, Math.round(lapCount * lapDistanceM + remainderM));
}
