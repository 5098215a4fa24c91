import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Locale, Profile } from '@unaga/core';

/** Someone who is signed in on this device, with the choices that they made on it. */
export type HeldProfile = Profile & {
  id: string;
  locale: Locale;
  muted: boolean;
};

interface Profiles {
  held: Partial<Record<string, HeldProfile>>;
  openId: string | null;
  /** Chosen on the welcome screen. */
  chosenLocale: Locale | null;
  /** The error code with which the server closed the profile that was open. */
  closedBecause: string | null;
}

const initialState: Profiles = {
  held: {},
  openId: null,
  chosenLocale: null,
  closedBecause: null,
};

export const memberOf = (profile: Profile) =>
  profile.kind === 'child' ? profile.child : profile.guardian;

const openProfile = ({ held, openId }: Profiles) =>
  openId === null ? undefined : held[openId];

export const profiles = createSlice({
  name: 'profiles',
  initialState,
  selectors: { selectOpenProfile: openProfile },
  reducers: {
    signedIn(state, { payload: profile }: PayloadAction<Profile>) {
      const { id, locale } = memberOf(profile);
      state.held[id] = {
        ...profile,
        id,
        locale: state.chosenLocale ?? locale,
        muted: false,
      };
      state.openId = id;
      state.closedBecause = null;
    },
    refreshed(state, { payload: profile }: PayloadAction<Profile>) {
      const { id, locale } = memberOf(profile);
      const held = state.held[id];
      if (held) {
        // A language changed elsewhere is newer than the one chosen here.
        const changedElsewhere = locale !== memberOf(held).locale;
        state.held[id] = {
          ...profile,
          id,
          muted: held.muted,
          locale: changedElsewhere ? locale : held.locale,
        };
      }
    },
    signedOut(
      state,
      { payload }: PayloadAction<{ id: string; because: string | null }>,
    ) {
      delete state.held[payload.id];
      if (state.openId === payload.id) {
        state.openId = null;
        state.closedBecause = payload.because;
      }
    },
    languageChosen(state, { payload: locale }: PayloadAction<Locale>) {
      const open = openProfile(state);
      if (open) {
        open.locale = locale;
      } else {
        state.chosenLocale = locale;
      }
    },
    muteSet(state, { payload: muted }: PayloadAction<boolean>) {
      const open = openProfile(state);
      if (open) {
        open.muted = muted;
      }
    },
  },
});

export const { selectOpenProfile } = profiles.selectors;
