import {
  appendLap,
  findLapTargetS,
  getElapsedS,
  getTimerStatus,
  MAX_LAP_COUNT,
  type LapPayload,
} from '@chalkline/domain';
import type { ReactElement } from 'react';
import { useSheets } from '@/components/sheets';
import { StudentTile } from '@/components/studentGrid';
import { useToast } from '@/components/ToastHost';
import { useAppSelector } from '@/hooks/useAppStore';
import { useLocale } from '@/hooks/useLocale';
import type { RosterEntry } from '@/hooks/useRoster';
import { useRuntime } from '@/hooks/useRuntime';
import { useStudentResult, useToolWriter } from '../shared';
import type { InstanceOf, ToolContext } from '../types';
import { formatLapTime } from './lapFormat';
import { LapSheet } from './LapSheet';
import { LatestLapTile } from './LatestLapTile';
import { selectLatestMas } from './latestMas';

interface LapTileProps {
  context: ToolContext<InstanceOf<'laps'>>;
  instance: InstanceOf<'laps'>;
  entry: RosterEntry;
}

/** A tap starts the student or ends a lap; a long press, or a tap after the last lap, opens their laps. */
export function LapTile({ context, instance, entry }: LapTileProps): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const sheets = useSheets();
  const showToast = useToast();
  const { services } = useRuntime();
  const writer = useToolWriter(context);
  const { student, name, status } = entry;
  const { settings, timerState } = instance;
  const result = useStudentResult(instance.id, student.id, 'lap');
  const latestMasKmh = useAppSelector((state) => selectLatestMas(state, student.id));

  const payload: LapPayload = result?.payload ?? {
    lapDistanceM: settings.lapDistanceM,
    masPercent: settings.masPercent,
    masKmh: latestMasKmh,
    lapTimesS: [],
  };
  const isWaiting = settings.startMode === 'staggered' && !result;
  const isFinished = payload.lapTimesS.length >= (settings.lapCount ?? MAX_LAP_COUNT);
  const openLaps = result && ((): void => sheets.open(<LapSheet result={result} />));

  const recordTap = (): void => {
    if (!timerState || getTimerStatus(timerState) !== 'running') {
      showToast(t('laps.run.paused'), 'warning');
      return;
    }
    const elapsedS = getElapsedS(timerState, services.getNow());
    const nextPayload = isWaiting
      ? { ...payload, startOffsetS: elapsedS }
      : appendLap(payload, elapsedS);
    if (nextPayload) {
      writer.record(name, [writer.buildResultChange(student.id, 'lap', nextPayload)]);
    } else {
      showToast(t('laps.run.doubleTap', { name }), 'warning');
    }
  };

  const tileProps = {
    name,
    status,
    onPress: isFinished && openLaps ? openLaps : recordTap,
    onLongPress: openLaps,
  };
  if (isWaiting) return <StudentTile {...tileProps} caption={t('tools.tapToStart')} />;

  const lastLapS = payload.lapTimesS.at(-1);
  if (lastLapS === undefined) {
    const targetS = findLapTargetS(payload);
    return (
      <StudentTile
        {...tileProps}
        tone={result && 'info'}
        icon={targetS === null ? undefined : 'bullseye-arrow'}
        caption={targetS === null ? t('tools.noMas') : formatLapTime(targetS, payload, locale)}
      />
    );
  }

  return <LatestLapTile {...tileProps} payload={payload} lapS={lastLapS} isFinished={isFinished} />;
}
