export const NEW_PASSWORD = 'another long password';

export const getGuardian = async device =>
  (await device.must('GET /me')).guardian;

export function createAccountHelpers(api) {
  const requestReset = (email, locale = 'en') =>
    api.call('POST /auth/forgot', { body: { email, locale } });

  const resetPassword = (email, code, password = NEW_PASSWORD) =>
    api.call('POST /auth/reset', { body: { email, code, password } });

  const attemptSignIn = (email, password) =>
    api.call('POST /auth/login', { body: { email, password } });

  /** `mailNumber` is the 1-based index of the reset mail to read the code from. */
  async function requestResetCode(email, mailNumber = 1) {
    await requestReset(email);
    return api.mailedCode(email, /password/, mailNumber);
  }

  async function createConfirmedFamily() {
    const family = await api.family();
    await api.confirmAddress(family.parent);
    return family;
  }

  return {
    attemptSignIn,
    createConfirmedFamily,
    requestReset,
    requestResetCode,
    resetPassword,
  };
}
