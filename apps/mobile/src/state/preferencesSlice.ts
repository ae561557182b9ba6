import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Language } from '@/locales';
import type { ColorScheme } from '@/theme';

export interface Preferences {
  theme: ColorScheme | 'system';
  language: Language | 'system';
}

const initialState: Preferences = { theme: 'dark', language: 'system' };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged: (state, action: PayloadAction<Partial<Preferences>>) => ({
      ...state,
      ...action.payload,
    }),
  },
});

export const { preferencesChanged } = preferencesSlice.actions;
