import { z } from 'zod';

/** The API's own wording, which the app also shows in English. Other languages translate the codes. */
export const errorMessages = {
  invalid_request: 'The request is not in the expected form.',
  too_large: 'The request is too large.',
  too_many_tries: 'Too many tries. Wait a few minutes and try again.',
  not_found: 'We couldn’t find that.',
  not_allowed: 'This account can’t do that.',
  signed_out: 'Please sign in again.',
  child_removed: 'This profile has been removed from the family.',
  server_fault: 'Something went wrong on our side. Try again in a moment.',
  email_invalid: 'Enter an email like name@example.com.',
  email_taken: 'This email already has an account. Sign in instead.',
  password_missing: 'Enter your password.',
  password_short: 'Use at least 8 characters.',
  password_long: 'Use at most 128 characters.',
  wrong_password: 'Incorrect email or password.',
  password_incorrect: 'Incorrect password.',
  email_in_use: 'Another account already uses this email.',
  email_already_yours: 'This is already your confirmed email.',
  mailed_code_invalid: 'Enter the 8-digit code from the email.',
  mailed_code_wrong:
    'This code is incorrect or has expired. Check it, or ask for a new one.',
  too_many_mails:
    'Too many emails requested. Check your spam folder, or try again later.',
  already_guardian: 'This person is already a guardian in your family.',
  guardians_full:
    'A family can have up to 10 guardians, including invitations.',
  owner_stays: 'The owner must transfer ownership or delete the family first.',
  name_missing: 'Enter a name.',
  name_long: 'Use at most 40 characters.',
  nickname_long: 'Use at most 20 characters.',
  text_unprintable: 'Remove any characters that can’t be displayed.',
  message_empty: 'Write a message first.',
  message_long: 'A message can have at most 500 characters.',
  message_flood: 'That’s a lot of messages at once. Wait a minute.',
  notice_unaccepted: 'Tick the box to continue.',
  family_exists: 'This account already belongs to a family.',
  family_missing: 'Set up your family first.',
  family_full: 'A family can have up to 20 children.',
  date_invalid:
    'Enter a real date: the year in four digits, then the month, then the day.',
  age_out_of_range: 'Ages 3–15 only',
  avatar_unknown: 'Choose one of the pictures.',
  pin_invalid: 'A PIN is 4 digits.',
  code_invalid: 'A child code is 6 letters and digits.',
  wrong_code_or_pin: 'That code or PIN isn’t right.',
  locked: 'Too many wrong PINs. Sign-in is locked for 15 minutes.',
  sharing_switched_off: 'Sharing has been turned off.',
  time_invalid: 'Enter a time like 18:00.',
  target_out_of_range: 'Choose from 15 to 20 minutes.',
};

export type ErrorCode = keyof typeof errorMessages;

export const isErrorCode = (text: string): text is ErrorCode =>
  Object.keys(errorMessages).includes(text);

/** Makes a failed check report one of the codes above. */
export const coded = (error: ErrorCode) => ({ error });

export const errorReply = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    /** The code of what is wrong with each named field. */
    fields: z.record(z.string(), z.string()).optional(),
    lockedUntil: z.iso.datetime().optional(),
  }),
});

export type ErrorDetail = z.infer<typeof errorReply>['error'];
