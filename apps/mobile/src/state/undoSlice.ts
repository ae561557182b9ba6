import type { RowChange } from '@chalkline/sync';
import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { signedOut, tokenRejected } from './authSlice';

const MAX_ENTRY_COUNT = 100;

export interface UndoEntry {
  /** Names what the entry reverts, typically a student. */
  label: string;
  inverseChanges: RowChange[];
}

/** One in-memory stack for each scope id. */
type UndoState = Record<string, UndoEntry[]>;

const initialState: UndoState = {};

export const undoSlice = createSlice({
  name: 'undo',
  initialState,
  reducers: {
    undoEntryPushed(state, action: PayloadAction<{ scopeId: string; entry: UndoEntry }>) {
      const { scopeId, entry } = action.payload;
      const entries = (state[scopeId] ??= []);
      entries.push(entry);
      if (entries.length > MAX_ENTRY_COUNT) entries.shift();
    },
    undoEntryPopped(state, action: PayloadAction<string>) {
      state[action.payload]?.pop();
    },
    undoStackCleared(state, action: PayloadAction<string>) {
      delete state[action.payload];
    },
  },
  extraReducers: (builder) => {
    builder.addMatcher(isAnyOf(signedOut, tokenRejected), () => initialState);
  },
});

export const { undoEntryPushed, undoEntryPopped, undoStackCleared } = undoSlice.actions;
