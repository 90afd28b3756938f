import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import isEqual from 'lodash/isEqual';
import type {User} from '../../domain/records';

export interface SessionState {
  serverUrl: string | null;
  user: User | null;
  selectedSiteId: string | null;
  /** True after the server ended the session, so that Sign in can say why it is shown. */
  hasExpired: boolean;
  /** True from a sign-in without a password until the user sets one or declines. */
  needsPassword: boolean;
}

const initialState: SessionState = {
  serverUrl: null,
  user: null,
  selectedSiteId: null,
  hasExpired: false,
  needsPassword: false,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    setServerUrl(state, {payload}: PayloadAction<string>) {
      state.serverUrl = payload;
    },
    startSession(
      state,
      {
        payload,
      }: PayloadAction<{serverUrl: string; user: User; needsPassword: boolean}>,
    ) {
      return {...state, ...payload, hasExpired: false};
    },
    dismissPasswordPrompt(state) {
      state.needsPassword = false;
    },
    updateUser(state, {payload}: PayloadAction<User>) {
      if (state.user?.id === payload.id && !isEqual(state.user, payload)) {
        state.user = payload;
      }
    },
    selectSite(state, {payload}: PayloadAction<string>) {
      state.selectedSiteId = payload;
    },
    endSession(state) {
      state.user = null;
    },
    expireSession(state) {
      state.hasExpired ||= state.user !== null;
      state.user = null;
    },
  },
});

export const {
  setServerUrl,
  startSession,
  dismissPasswordPrompt,
  updateUser,
  selectSite,
  endSession,
  expireSession,
} = sessionSlice.actions;
