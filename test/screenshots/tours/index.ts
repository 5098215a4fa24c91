import { accountTours, guardianTours } from './accounts';
import { chatTours } from './chat';
import { faultTours } from './faults';
import { mapTours, sharingTours } from './location';
import { networkTours } from './network';
import { childSignInTours, onboardingTours } from './onboarding';
import { placementTours, sessionTours } from './play';
import { profileTours } from './profiles';
import { progressTours } from './progress';

/** Each entry becomes one sheet. The slowest come first, so that the rest run beside them. */
export const tours = {
  test: placementTours,
  session: sessionTours,
  parent: onboardingTours,
  signIn: childSignInTours,
  account: accountTours,
  guardians: guardianTours,
  progress: progressTours,
  profiles: profileTours,
  chat: chatTours,
  sharing: sharingTours,
  map: mapTours,
  network: networkTours,
  faults: faultTours,
};
