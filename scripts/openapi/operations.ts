import type { ErrorReply } from './accessRules';

/** Each route's summary, followed by the errors that its handler adds to those of its access rule. */
export const operations: Partial<
  Record<string, [summary: string, ...errors: ErrorReply[]]>
> = {
  'GET /health': ['Check that the database answers'],

  'POST /auth/signup': [
    'Create a guardian’s account and sign in',
    '409 email_taken',
    '429 too_many_tries',
  ],
  'POST /auth/login': [
    'Sign in as a guardian',
    '401 wrong_password',
    '429 too_many_tries',
  ],
  'POST /auth/child': [
    'Sign in as a child, with a code and a PIN',
    '401 wrong_code_or_pin',
    '423 locked',
    '429 too_many_tries',
  ],
  'POST /auth/refresh': [
    'Exchange a refresh token for new tokens',
    '401 signed_out',
    '401 child_removed',
    '429 too_many_tries',
  ],
  'POST /auth/logout': ['End this sign-in'],
  'POST /auth/forgot': [
    'Mail a password reset code, if the address has an account',
    '429 too_many_mails',
  ],
  'POST /auth/reset': [
    'Set a new password with a mailed code and sign in',
    '403 mailed_code_wrong',
    '429 too_many_tries',
  ],
  'POST /auth/unlock': [
    'Check the caller’s password',
    '403 password_incorrect',
  ],

  'GET /me': ['Read the caller’s profile'],
  'PATCH /me': ['Change the caller’s display name or language'],
  'PUT /me/email': [
    'Start a change of e-mail address',
    '403 password_incorrect',
    '409 email_in_use',
    '409 email_already_yours',
    '429 too_many_mails',
  ],
  'POST /me/email/code': [
    'Mail a new confirmation code',
    '409 email_in_use',
    '409 email_already_yours',
    '429 too_many_mails',
  ],
  'DELETE /me/email/code': ['Cancel a pending change of e-mail address'],
  'POST /me/email/confirm': [
    'Confirm an e-mail address with its mailed code',
    '403 mailed_code_wrong',
    '409 email_in_use',
  ],
  'PUT /me/password': [
    'Change the password and sign out the caller’s other devices',
    '403 password_incorrect',
  ],
  'POST /me/delete': [
    'Delete the caller’s account',
    '403 password_incorrect',
    '409 owner_stays',
  ],

  'GET /devices': ['List the caller’s and the children’s signed-in devices'],
  'DELETE /devices/:id': ['Sign a device out'],
  'GET /alerts': ['List the family’s latest 50 alerts'],
  'PUT /alerts/seen': ['Mark alerts as seen, up to an id'],

  'POST /families': [
    'Create a family that the caller owns',
    '409 family_exists',
  ],
  'POST /families/join': [
    'Join a family with an invitation code',
    '403 mailed_code_wrong',
    '409 family_exists',
    '409 email_in_use',
  ],
  'POST /families/delete': [
    'Delete the family with all its accounts and records',
    '403 password_incorrect',
  ],
  'GET /dashboard': ['Read each child’s streak, minutes today and levels'],

  'GET /guardians': ['List the family’s guardians and invitations'],
  'DELETE /guardians/:id': [
    'Remove a guardian, or leave with the caller’s own id',
    '409 owner_stays',
  ],
  'POST /guardians/:id/ownership': [
    'Make another guardian the owner',
    '403 password_incorrect',
  ],
  'POST /invitations': [
    'Mail an invitation to a guardian',
    '409 already_guardian',
    '409 guardians_full',
    '429 too_many_mails',
  ],
  'DELETE /invitations/:id': ['Cancel an invitation'],

  'GET /messages': ['Read a page of the family’s chat'],
  'PUT /messages/read': ['Mark the chat as read, up to a sequence number'],

  'POST /children': ['Add a child', '409 family_full'],
  'GET /children/:id': ['Read a child’s profile'],
  'PATCH /children/:id': ['Change a child’s details, settings or PIN'],
  'DELETE /children/:id': ['Remove a child with all their records'],
  'POST /children/:id/code': [
    'Replace a child’s code and sign out their devices',
  ],
  'POST /children/:id/hand-over': ['Sign a child in on the guardian’s device'],
  'PUT /children/:id/lock': ['Report a PIN lock that began on the device'],
  'POST /children/:id/sync': [
    'Upload practice records and read the child’s progress',
  ],
  'GET /children/:id/levels': ['Read each skill’s daily level over a period'],
  'GET /children/:id/calendar': ['List a month’s days with practice'],
  'GET /children/:id/plan': ['Read today’s planned skills'],
  'GET /children/:id/reports': ['Read a page of weekly reports'],
  'PUT /children/:id/reminder': [
    'Report the reminder that this device has scheduled',
  ],
  'GET /children/:id/reminder': [
    'Read whether a device has scheduled the reminder',
  ],

  'GET /children/:id/location': [
    'Read a child’s latest point; 404 when sharing is off',
  ],
  'PUT /children/:id/location': [
    'Report the child’s location',
    '409 sharing_switched_off',
  ],
  'DELETE /children/:id/location': ['Switch sharing off and delete the point'],
  'GET /children/:id/sharing': [
    'Read the sharing state and who sees the location',
  ],
  'GET /locations': ['List each child’s latest point'],
};
