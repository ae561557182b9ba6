import type { Teacher } from '@chalkline/api';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface Credentials {
  token: string;
  teacher: Teacher;
}

interface AuthState {
  credentials: Credentials | null;
  /** The address whose token the server refused; sign-in explains it and prefills the address. */
  expiredEmail: string | null;
}

const initialState: AuthState = { credentials: null, expiredEmail: null };

export const authSlice = createSlice({
  name: 'auth',
  initialState,
  reducers: {
    signedIn: (_state, action: PayloadAction<Credentials>) => ({
      credentials: action.payload,
      expiredEmail: null,
    }),
    signedOut: () => initialState,
    tokenRejected: (state) => ({
      credentials: null,
      expiredEmail: state.credentials?.teacher.email ?? state.expiredEmail,
    }),
  },
});

export const { signedIn, signedOut, tokenRejected } = authSlice.actions;
