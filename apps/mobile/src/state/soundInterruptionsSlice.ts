import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The ids of the running clocks whose track cannot play. */
const initialState: string[] = [];

export const soundInterruptionsSlice = createSlice({
  name: 'soundInterruptions',
  initialState,
  reducers: {
    interruptionChanged(state, action: PayloadAction<{ clockId: string; isInterrupted: boolean }>) {
      const { clockId, isInterrupted } = action.payload;
      const otherIds = state.filter((id) => id !== clockId);
      return isInterrupted ? [...otherIds, clockId] : otherIds;
    },
  },
});

export const { interruptionChanged } = soundInterruptionsSlice.actions;
