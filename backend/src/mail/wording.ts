import type { Locale } from '@unaga/core';

// Subjects hold neither a code, which a lock screen would show, nor anything that a user typed.
const en = {
  appName: 'Unaga',
  footer:
    'Unaga: thinking practice for children aged 3 to 15. We will never ask you for this code or your password.',
  confirm: {
    subject: 'Confirm your address for Unaga',
    title: 'Confirm your address',
    lead: 'Enter this code in the Unaga app. Once your address is confirmed, you can reset your password if you ever forget it.',
    lifetime: 'It works once, for 15 minutes.',
    otherwise:
      'Not you? Someone may have mistyped their own address. You can ignore this mail.',
  },
  reset: {
    subject: 'Reset your Unaga password',
    title: 'Reset your password',
    lead: 'Enter this code in the Unaga app and choose a new password. Your other devices will be signed out.',
    lifetime: 'It works once, for 15 minutes.',
    otherwise: 'Not you? Ignore this mail, and your password stays as it is.',
  },
  freshStart: {
    subject: 'About your Unaga password',
    title: 'This address was never confirmed',
    lead: 'An account uses this address but never confirmed it, so its password cannot be reset. This code opens a new, empty account instead: enter it in the app with a new password.',
    lifetime: 'It works once, for 15 minutes.',
    otherwise:
      'Still signed in on another device? Leave this code unused. Confirm your address there first, then ask for a reset again, and you keep your family.',
  },
  invitation: {
    subject: 'You are invited to a family on Unaga',
    title: 'Join your family on Unaga',
    from: (who: string, family: string) =>
      `${who} invites you to be a guardian in the family “${family}”.`,
    lead: 'Open the Unaga app, tap “I’m a parent” and sign up with this address. Then choose “Join with an invitation” and enter this code.',
    lifetime: 'It works for 7 days, and only with this address.',
    otherwise: 'Don’t know the sender? You can ignore this mail.',
  },
};

const mn: typeof en = {
  appName: 'Унага',
  footer:
    'Унага: 3–15 насны хүүхдийн сэтгэн бодох дасгал. Бид танаас энэ код болон нууц үгийг хэзээ ч асуухгүй.',
  confirm: {
    subject: 'Унага: хаягаа баталгаажуулна уу',
    title: 'Хаягаа баталгаажуулна уу',
    lead: 'Унагыг нээж, энэ кодыг оруулна уу. Хаягаа баталгаажуулснаар нууц үгээ мартсан үедээ сэргээх боломжтой болно.',
    lifetime: '15 минутын дотор нэг удаа ашиглана.',
    otherwise:
      'Та хүсэлт илгээгээгүй юу? Хэн нэгэн хаягаа андуурч бичсэн байж магадгүй. Та юу ч хийх шаардлагагүй.',
  },
  reset: {
    subject: 'Унага: нууц үг сэргээх',
    title: 'Нууц үгээ сэргээнэ үү',
    lead: 'Унагыг нээж, энэ кодыг оруулаад шинэ нууц үг сонгоно уу. Бусад төхөөрөмж дээрээ дахин нэвтрэх хэрэгтэй болно.',
    lifetime: '15 минутын дотор нэг удаа ашиглана.',
    otherwise:
      'Та хүсэлт илгээгээгүй бол юу ч хийх шаардлагагүй. Нууц үг тань хэвээр үлдэнэ.',
  },
  freshStart: {
    subject: 'Унага: таны нууц үгийн тухай',
    title: 'Энэ хаяг баталгаажаагүй байна',
    lead: 'Энэ хаягаар бүртгэл үүссэн ч хаяг нь баталгаажаагүй тул нууц үгийг сэргээх боломжгүй. Энэ кодыг шинэ нууц үгийн хамт оруулбал шинэ, хоосон бүртгэл нээгдэнэ.',
    lifetime: '15 минутын дотор нэг удаа ашиглана.',
    otherwise:
      'Өөр төхөөрөмж дээр нэвтэрсэн хэвээр бол энэ кодыг бүү ашиглаарай. Эхлээд тэндээ хаягаа баталгаажуулж, дараа нь нууц үгээ сэргээвэл гэр бүлийн мэдээлэл тань хэвээр үлдэнэ.',
  },
  invitation: {
    subject: 'Унага: таныг гэр бүлд урьж байна',
    title: 'Гэр бүлдээ нэгдээрэй',
    from: (who, family) =>
      `${who} таныг «${family}» гэр бүлд асран хамгаалагчаар урьж байна.`,
    lead: 'Унагыг нээж, «Би эцэг эх» гэснийг дараад энэ хаягаараа бүртгүүлнэ үү. Дараа нь «Урилгаар нэгдэх» гэснийг сонгож, энэ кодыг оруулна уу.',
    lifetime: '7 хоногийн дотор, зөвхөн энэ хаягаар ашиглана.',
    otherwise: 'Илгээгчийг танихгүй бол юу ч хийх шаардлагагүй.',
  },
};

export const wording: Record<Locale, typeof en> = { en, mn };
