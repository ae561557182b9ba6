import type { Schemas, TimerState } from '@chalkline/api';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { signedOut } from './authSlice';

export const DEVICE_TIMER_CLOCK_ID = 'deviceTimer';

/** The timer that is used without a class. */
export interface DeviceTimer {
  settings: Schemas['TimerSettings'];
  timerState: TimerState | null;
}

const initialState: DeviceTimer = {
  settings: { mode: 'countdown', workS: 30, restS: 15, rounds: 8 },
  timerState: null,
};

export const deviceTimerSlice = createSlice({
  name: 'deviceTimer',
  initialState,
  reducers: {
    deviceTimerChanged: (state, action: PayloadAction<Partial<DeviceTimer>>) => ({
      ...state,
      ...action.payload,
    }),
  },
  extraReducers: (builder) => {
    builder.addCase(signedOut, () => initialState);
  },
});

export const { deviceTimerChanged } = deviceTimerSlice.actions;
