import * as access from '@unaga/backend/auth/access';
import type { Route } from '@unaga/backend/http/route';
import type { ErrorCode } from '@unaga/core';

/** An HTTP status and an error code that is sent with it. */
export type ErrorReply = `${number} ${ErrorCode}`;

interface AccessRule {
  callers: string;
  errors: ErrorReply[];
}

const signInErrors: ErrorReply[] = [
  '401 signed_out',
  '401 child_removed',
  '429 too_many_tries',
];
const roleErrors: ErrorReply[] = [...signInErrors, '403 not_allowed'];
const familyErrors: ErrorReply[] = [...roleErrors, '409 family_missing'];

export const accessRules = new Map<Route['access'], AccessRule>([
  [access.anyone, { callers: 'anyone', errors: [] }],
  [access.signedIn, { callers: 'any guardian or child', errors: signInErrors }],
  [access.guardian, { callers: 'any guardian', errors: roleErrors }],
  [
    access.familyMember,
    {
      callers: 'a guardian or child in a family',
      errors: [...signInErrors, '409 family_missing'],
    },
  ],
  [
    access.familyGuardian,
    { callers: 'a guardian in a family', errors: familyErrors },
  ],
  [access.owner, { callers: 'the family’s owner', errors: familyErrors }],
  [
    access.guardianOfChild,
    { callers: 'a guardian of this child', errors: roleErrors },
  ],
  [access.theChild, { callers: 'this child', errors: roleErrors }],
  [
    access.theChildOrGuardian,
    { callers: 'this child or one of their guardians', errors: roleErrors },
  ],
]);
