import type { TimerState } from '@chalkline/api';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { signedOut } from './authSlice';

const MAX_CLOCK_COUNT = 20;

/** A clock that sounds on this device, because it was last started or resumed here. */
export interface LocalClock {
  clockId: string;
  sessionId: string | null;
  /** The timer's `startedAt`, which changes when another device restarts or resumes the clock. */
  startedAt: string;
  registeredAt: string;
}

const initialState: LocalClock[] = [];

export const localClocksSlice = createSlice({
  name: 'localClocks',
  initialState,
  reducers: {
    localClockRegistered: (state, { payload }: PayloadAction<LocalClock>) =>
      [...state.filter(({ clockId }) => clockId !== payload.clockId), payload].slice(
        -MAX_CLOCK_COUNT,
      ),
  },
  extraReducers: (builder) => {
    builder.addCase(signedOut, () => initialState);
  },
});

export const { localClockRegistered } = localClocksSlice.actions;

export function selectIsLocalClock(
  state: { localClocks: LocalClock[] },
  clockId: string,
  timerState: TimerState | null,
): boolean {
  return state.localClocks.some(
    (clock) => clock.clockId === clockId && clock.startedAt === timerState?.startedAt,
  );
}
