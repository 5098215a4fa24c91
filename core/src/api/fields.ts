import { z } from 'zod';
import { locales } from '../locales';
import { avatars } from '../pictures';
import { TARGET_MIN } from '../practice/dayTotals';
import { coded, type ErrorCode } from './errors';

// Each rule for typed input stands here once, for the app's forms and for the server.

export const codePoints = (text: string) => [...text].length;

const UNPRINTABLE = /[\p{Cc}\p{Cs}]/u;
const INVISIBLE = /[\s\p{Cf}]/gu;

const nameOf = (longest: number, tooLong: ErrorCode) =>
  z
    .string(coded('name_missing'))
    .overwrite(text => text.normalize().replace(/\s+/g, ' ').trim())
    .refine(text => text.replace(INVISIBLE, '') !== '', coded('name_missing'))
    .refine(text => codePoints(text) <= longest, coded(tooLong))
    .refine(text => !UNPRINTABLE.test(text), coded('text_unprintable'));

export const name = nameOf(40, 'name_long');
export const nickname = nameOf(20, 'nickname_long');

export const MESSAGE_LENGTH = 500;
export const messageBody = z
  .string(coded('message_empty'))
  .overwrite(text => text.replace(/\r\n?/g, '\n').trim())
  .refine(text => text.replace(INVISIBLE, '') !== '', coded('message_empty'))
  .refine(text => codePoints(text) <= MESSAGE_LENGTH, coded('message_long'))
  .refine(
    text => !UNPRINTABLE.test(text.replace(/[\n\t]/g, '')),
    coded('text_unprintable'),
  );

export const email = z
  .string(coded('email_invalid'))
  .trim()
  .toLowerCase()
  .max(254, coded('email_invalid'))
  .pipe(z.email(coded('email_invalid')));

// Keyboards differ in how they compose letters such as й, so the same password can arrive as different code points.
export const password = z
  .string(coded('password_missing'))
  .normalize('NFKC')
  .min(1, coded('password_missing'))
  .refine(text => codePoints(text) <= 128, coded('password_long'));

export const newPassword = password.refine(
  text => codePoints(text) >= 8,
  coded('password_short'),
);

export const PIN_LENGTH = 4;
export const pin = z
  .string(coded('pin_invalid'))
  .trim()
  .regex(/^\d{4}$/, coded('pin_invalid'));

/** Both the Latin and the Cyrillic keyboard can type these. */
export const CODE_ALPHABET = 'ACEHKMPTXY23456789';
export const CODE_LENGTH = 6;
const CYRILLIC_TWINS = 'АСЕНКМРТХУҮ';
const LATIN_TWINS = 'ACEHKMPTXYY';

const foldCode = (typed: string) =>
  typed
    .toUpperCase()
    .replace(/[\s\p{Pd}\p{Cf}]/gu, '')
    .replace(
      /./gu,
      letter => LATIN_TWINS[CYRILLIC_TWINS.indexOf(letter)] ?? letter,
    );

export const childCode = z
  .string(coded('code_invalid'))
  .overwrite(foldCode)
  .regex(/^[A-Z0-9]{6}$/, coded('code_invalid'));

export const MAILED_CODE_LENGTH = 8;
export const mailedCode = z
  .string(coded('mailed_code_invalid'))
  .overwrite(foldCode)
  .regex(/^\d{8}$/, coded('mailed_code_invalid'));

const twoDigits = (digits: string) => digits.padStart(2, '0');

/** Year first, with any usual separator. Day-first and month-first spellings are ambiguous, so they are refused. */
export const typedDate = z
  .string(coded('date_invalid'))
  .trim()
  .overwrite(text =>
    text.replace(
      /^(\d{4})[-./\s]+(\d\d?)[-./\s]+(\d\d?)\.?$/,
      (_, year, month, date) =>
        `${year}-${twoDigits(month)}-${twoDigits(date)}`,
    ),
  )
  .pipe(z.iso.date(coded('date_invalid')));

export const timeOfDay = z
  .string(coded('time_invalid'))
  .trim()
  .overwrite(text =>
    text.replace(
      /^(\d\d?)[:.](\d\d)(:00)?$/,
      (_, hour, minute) => `${twoDigits(hour)}:${minute}`,
    ),
  )
  .pipe(z.iso.time({ precision: -1, ...coded('time_invalid') }));

export const targetMin = z
  .int(coded('target_out_of_range'))
  .min(TARGET_MIN.least)
  .max(TARGET_MIN.most);
export const avatar = z
  .string(coded('avatar_unknown'))
  .trim()
  .toLowerCase()
  .pipe(z.enum(avatars, coded('avatar_unknown')));
export const locale = z.enum(locales);
export const role = z.enum(['owner', 'guardian']);
export const utcOffsetMin = z
  .int()
  .min(-12 * 60)
  .max(14 * 60);

export const id = z.uuid().toLowerCase();

// Wide enough for any wrong clock, and narrow enough that correcting one stays a date that can be stored.
const plausible = (stamp: string) => stamp >= '1900' && stamp < '3000';
export const day = z.iso.date().refine(plausible);
export const instant = z.iso.datetime({ offset: true }).refine(plausible);
