import type { ReactElement } from 'react';
import { useAppSelector, useAppStore } from '@/hooks/useAppStore';
import { useClock } from '@/hooks/useClock';
import {
  DEVICE_TIMER_CLOCK_ID,
  deviceTimerChanged,
  type DeviceTimer,
} from '@/state/deviceTimerSlice';
import { TimerScreen } from './TimerScreen';
import { getTimerSoundSchedule } from './timerSettings';

/** The timer without a class, which is stored on this device only. */
export function TimerTabScreen(): ReactElement {
  const store = useAppStore();
  const { settings, timerState } = useAppSelector((state) => state.deviceTimer);
  const writeTimer = (fields: Partial<DeviceTimer>): void => {
    store.dispatch(deviceTimerChanged(fields));
  };
  const clock = useClock({
    clockId: DEVICE_TIMER_CLOCK_ID,
    sessionId: null,
    timerState,
    getSoundSchedule: getTimerSoundSchedule,
    read: () => store.getState().deviceTimer,
    write: writeTimer,
  });
  return (
    <TimerScreen
      header={{ isTab: true }}
      clock={clock}
      settings={settings}
      onSave={(savedSettings) => writeTimer({ settings: savedSettings })}
      onReset={() => writeTimer({ timerState: null })}
    />
  );
}
