import type { Guardian } from '@unaga/core';

/** Without a confirmed e-mail address, a guardian who signs out and forgets the password loses the account. */
export const getSignOutWarningKey = ({ emailConfirmed }: Guardian) =>
  emailConfirmed ? 'parent.signOutWarning' : 'account.signOutUnconfirmed';
