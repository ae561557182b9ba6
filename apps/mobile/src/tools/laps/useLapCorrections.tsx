import {
  isTimerActive,
  MAX_LAP_COUNT,
  MIN_LAP_S,
  removeLap,
  setLapTime,
  splitLap,
  sumLapTimes,
  type ResultOf,
} from '@chalkline/domain';
import { KeypadSheet } from '@/components/keypad';
import { useSheets, type MenuItem } from '@/components/sheets';
import { useLocale } from '@/hooks/useLocale';
import { useRecorder } from '@/hooks/useRecorder';
import { useRow } from '@/hooks/useRows';
import { formatLapTime } from './lapFormat';

const MAX_TYPED_LAP_S = 3600;

interface LapCorrections {
  openLapMenu: (lapIndex: number) => void;
  /** Undefined while the timer runs, when a tap adds laps, and at the lap limit. */
  openAddLap: (() => void) | undefined;
}

/** Corrects the laps of `result`. Each correction joins the undo stack of its instance. */
export function useLapCorrections(result: ResultOf<'lap'>, studentName: string): LapCorrections {
  const locale = useLocale();
  const { t } = locale;
  const sheets = useSheets();
  const record = useRecorder(result.toolInstanceId ?? result.id);
  const isClockActive = isTimerActive(useRow('toolInstance', result.toolInstanceId)?.timerState);
  const { lapTimesS, startOffsetS } = result.payload;
  const isBelowLapLimit = lapTimesS.length < MAX_LAP_COUNT;

  const saveLaps = (correctedTimesS: number[]): void => {
    // A Result without laps still holds the staggered start of a student who is running.
    const deleted = correctedTimesS.length === 0 && !(isClockActive && startOffsetS != null);
    const payload = { ...result.payload, lapTimesS: correctedTimesS };
    record(studentName, [{ table: 'result', row: { ...result, payload, deleted } }]);
  };

  const openKeypad = (lapIndex: number): void => {
    const hasNextLap = lapIndex + 1 < lapTimesS.length;
    const twoLapsS = sumLapTimes(lapTimesS.slice(lapIndex, lapIndex + 2));
    const isNewLap = lapIndex === lapTimesS.length;
    sheets.open(
      <KeypadSheet
        title={t('laps.lap', { number: lapIndex + 1 })}
        message={hasNextLap ? t('laps.correction.editHint') : undefined}
        mode="time"
        initialValue={lapTimesS[lapIndex]}
        min={MIN_LAP_S}
        max={hasNextLap ? twoLapsS - MIN_LAP_S : MAX_TYPED_LAP_S}
        onSave={(timeS) =>
          saveLaps(isNewLap ? [...lapTimesS, timeS] : setLapTime(lapTimesS, lapIndex, timeS))
        }
      />,
    );
  };

  const openLapMenu = (lapIndex: number): void => {
    const timeS = lapTimesS[lapIndex] ?? 0;
    const mergedS = removeLap(lapTimesS, lapIndex)[lapIndex];
    const splitItem: MenuItem = {
      label: t('laps.correction.split'),
      description: t('laps.correction.splitHint', {
        time: formatLapTime(timeS / 2, result.payload, locale),
      }),
      icon: 'call-split',
      onPress: () => saveLaps(splitLap(lapTimesS, lapIndex)),
    };
    sheets.openMenu({
      title: `${t('laps.lap', { number: lapIndex + 1 })} · ${formatLapTime(timeS, result.payload, locale)}`,
      items: [
        ...(isBelowLapLimit && timeS >= 2 * MIN_LAP_S ? [splitItem] : []),
        {
          label: t('laps.correction.remove'),
          description:
            mergedS === undefined
              ? t('laps.correction.removeHint')
              : t('laps.correction.mergeHint', {
                  time: formatLapTime(mergedS, result.payload, locale),
                }),
          icon: 'call-merge',
          onPress: () => saveLaps(removeLap(lapTimesS, lapIndex)),
        },
        {
          label: t('laps.correction.edit'),
          icon: 'pencil-outline',
          onPress: () => openKeypad(lapIndex),
        },
      ],
    });
  };

  return {
    openLapMenu,
    openAddLap: isBelowLapLimit && !isClockActive ? () => openKeypad(lapTimesS.length) : undefined,
  };
}
