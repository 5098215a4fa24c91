import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { detailOf } from '../api/ApiError';
import { errorText } from '../i18n/errorText';
import { Banner } from './Banner';
import { Button } from './Button';

interface Props extends Omit<ComponentProps<typeof Button>, 'busy'> {
  onPress(): Promise<unknown>;
}

/** Shows a spinner while the `onPress` promise is pending, and an error banner if it rejects. */
export function ActionButton({ onPress, ...buttonProps }: Props) {
  const { t } = useTranslation();
  const [busy, setBusy] = useState(false);
  const [errorCode, setErrorCode] = useState<string | null>(null);

  async function handlePress() {
    setBusy(true);
    setErrorCode(null);
    await onPress().catch(error => setErrorCode(detailOf(error).code));
    setBusy(false);
  }

  return (
    <>
      {errorCode && <Banner text={errorText(t, errorCode)} />}
      <Button {...buttonProps} busy={busy} onPress={handlePress} />
    </>
  );
}
