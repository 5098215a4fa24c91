import { fields } from '@unaga/core';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Card } from '../../../components/Card';
import { TextField } from '../../../components/form/TextField';

export const pinFields = z
  .object({ pin: fields.pin, pinAgain: z.string().trim() })
  .refine(({ pin, pinAgain }) => pin === pinAgain, {
    path: ['pinAgain'],
    error: 'pin_differs',
  });

const pinInput = {
  secret: true,
  inputMode: 'numeric',
  autoComplete: 'off',
  maxLength: fields.PIN_LENGTH,
} as const;

export function PinFields({ onSubmit }: { onSubmit(): void }) {
  const { t } = useTranslation();

  return (
    <Card>
      <TextField
        name="pin"
        label={t('parent.addChild.pin')}
        hint={t('parent.addChild.pinHint')}
        {...pinInput}
      />
      <TextField
        name="pinAgain"
        label={t('parent.addChild.pinAgain')}
        onSubmitEditing={onSubmit}
        {...pinInput}
      />
    </Card>
  );
}
