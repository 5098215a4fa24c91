import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type { Locale, Profile } from '@unaga/core';
import { compact } from 'es-toolkit';

/** Someone who is signed in on this device, with the choices that they made on it. */
export type HeldProfile = Profile & {
  id: string;
  locale: Locale;
  muted: boolean;
};

interface Profiles {
  held: Partial<Record<string, HeldProfile>>;
  openId: string | null;
  /** Whose PIN or password is being asked for. */
  askedId: string | null;
  /** Chosen while no profile was open. */
  chosenLocale: Locale | null;
  /** The same, but only until a profile opens: one person's choice must not become the next one's. */
  newcomerLocale: Locale | null;
  /** The error code with which the server closed the profile that was open or asked for. */
  closedBecause: string | null;
}

const initialState: Profiles = {
  held: {},
  openId: null,
  askedId: null,
  chosenLocale: null,
  newcomerLocale: null,
  closedBecause: null,
};

export const memberOf = (profile: Profile) =>
  profile.kind === 'child' ? profile.child : profile.guardian;

const openProfile = ({ held, openId }: Profiles) =>
  openId === null ? undefined : held[openId];

function show(state: Profiles, id: string) {
  state.openId = id;
  state.askedId = null;
  state.newcomerLocale = null;
  state.closedBecause = null;
}

export const profiles = createSlice({
  name: 'profiles',
  initialState,
  selectors: {
    selectOpenProfile: openProfile,
    selectAskedProfile: ({ held, askedId }) =>
      askedId === null ? undefined : held[askedId],
    selectHeldProfiles: createSelector(
      ({ held }: Profiles) => held,
      held => compact(Object.values(held)),
    ),
  },
  reducers: {
    restored(state, { payload }: PayloadAction<Partial<Profiles>>) {
      Object.assign(state, payload);
      // The selected profile's record may have been damaged.
      const selectedId = state.openId ?? state.askedId;
      if (selectedId !== null && !state.held[selectedId]) {
        state.openId = null;
        state.askedId = null;
        state.closedBecause = 'signed_out';
      }
    },
    signedIn(state, { payload: profile }: PayloadAction<Profile>) {
      const { id, locale } = memberOf(profile);
      const before = state.held[id];
      state.held[id] = {
        ...profile,
        id,
        locale: state.newcomerLocale ?? before?.locale ?? locale,
        muted: before?.muted ?? false,
      };
      show(state, id);
    },
    /** Only once the PIN or the password has been checked, or a guardian has handed the device over. */
    opened(state, { payload: id }: PayloadAction<string>) {
      if (state.held[id]) {
        show(state, id);
      }
    },
    askedFor(state, { payload: id }: PayloadAction<string | null>) {
      state.openId = null;
      state.askedId = id;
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
      if ((state.openId ?? state.askedId) === payload.id) {
        state.openId = null;
        state.askedId = null;
        state.closedBecause = payload.because;
      }
    },
    languageChosen(state, { payload: locale }: PayloadAction<Locale>) {
      const open = openProfile(state);
      if (open) {
        open.locale = locale;
      } else {
        state.chosenLocale = locale;
        state.newcomerLocale = locale;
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

export const { selectOpenProfile, selectAskedProfile, selectHeldProfiles } =
  profiles.selectors;
