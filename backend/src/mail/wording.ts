import type { Locale } from '@unaga/core';

// Subjects hold neither a code, which a lock screen would show, nor anything that a user typed.
const en = {
  appName: 'Unaga',
  footer:
    'Unaga: thinking practice for children aged 3 to 15. We will never ask you for this code or your password.',
  confirm: {
    subject: 'Confirm your email for Unaga',
    title: 'Confirm your email',
    lead: 'Enter this code in the Unaga app. Once your email is confirmed, you can reset your password if you ever forget it.',
    lifetime: 'The code can be used once and is valid for 15 minutes.',
    otherwise:
      'Not you? Someone may have mistyped their address. You can ignore this email.',
  },
  reset: {
    subject: 'Reset your Unaga password',
    title: 'Reset your password',
    lead: 'Enter this code in the Unaga app and choose a new password. Your other devices will be signed out.',
    lifetime: 'The code can be used once and is valid for 15 minutes.',
    otherwise: 'Not you? Ignore this email and your password won’t change.',
  },
  freshStart: {
    subject: 'About your Unaga password',
    title: 'This email was never confirmed',
    lead: 'An account uses this email but never confirmed it, so its password can’t be reset. This code opens a new, empty account instead: enter it in the app with a new password.',
    lifetime: 'The code can be used once and is valid for 15 minutes.',
    otherwise:
      'Still signed in on another device? Don’t use this code. To keep your family’s data, confirm your email on that device first, then ask for a new reset code.',
  },
  invitation: {
    subject: 'You’re invited to a family on Unaga',
    title: 'Join your family on Unaga',
    from: (who: string, family: string) =>
      `${who} invites you to be a guardian in the family “${family}”.`,
    lead: 'Open the Unaga app, tap “I’m a parent” and sign up with this email. Then choose “Join with an invitation” and enter this code.',
    lifetime: 'The code is valid for 7 days, for this email only.',
    otherwise: 'Don’t know the sender? You can ignore this email.',
  },
};

const mn: typeof en = {
  appName: 'Унага',
  footer:
    'Унага: 3–15 насны хүүхдийн сэтгэн бодох дасгал. Бид танаас энэ код болон нууц үгийг хэзээ ч асуухгүй.',
  confirm: {
    subject: 'Унага: имэйлээ баталгаажуулна уу',
    title: 'Имэйлээ баталгаажуулна уу',
    lead: 'Унагыг нээж, энэ кодыг оруулна уу. Имэйлээ баталгаажуулснаар нууц үгээ мартсан үедээ сэргээх боломжтой болно.',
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
    title: 'Энэ имэйл баталгаажаагүй байна',
    lead: 'Энэ имэйлээр бүртгүүлсэн ч баталгаажуулаагүй тул нууц үгийг сэргээх боломжгүй. Энэ кодыг шинэ нууц үгийн хамт оруулбал шинэ, хоосон бүртгэл нээгдэнэ.',
    lifetime: '15 минутын дотор нэг удаа ашиглана.',
    otherwise:
      'Өөр төхөөрөмж дээр нэвтэрсэн хэвээр бол энэ кодыг бүү ашиглана уу. Эхлээд тэндээ имэйлээ баталгаажуулж, дараа нь нууц үгээ сэргээвэл гэр бүлийн мэдээлэл тань хэвээр үлдэнэ.',
  },
  invitation: {
    subject: 'Унага: таныг гэр бүлд урьж байна',
    title: 'Гэр бүлдээ нэгдэнэ үү',
    from: (who, family) =>
      `${who} таныг «${family}» гэр бүлд асран хамгаалагчаар урьж байна.`,
    lead: 'Унагыг нээж, «Би эцэг эх» гэснийг дараад энэ имэйлээрээ бүртгүүлнэ үү. Дараа нь «Урилгаар нэгдэх» гэснийг сонгож, энэ кодыг оруулна уу.',
    lifetime: '7 хоногийн дотор, зөвхөн энэ имэйлээр ашиглана.',
    otherwise: 'Илгээгчийг танихгүй бол юу ч хийх шаардлагагүй.',
  },
};

export const wording: Record<Locale, typeof en> = { en, mn };
