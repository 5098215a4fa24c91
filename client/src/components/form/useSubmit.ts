import { noop } from 'es-toolkit';
import { useEffect, useEffectEvent } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { detailOf } from '../../api/ApiError';
import { errorText } from '../../i18n/errorText';
import { useBackInterceptor } from '../../hooks/useBackInterceptor';

/**
 * Submits a form, and puts a refusal beside the field that it is about, or else in `fault`.
 * Back actions are ignored while `save` is pending, so a screen that closes itself does so in `onSuccess`.
 */
export function useSubmit<Typed extends FieldValues, Clean>(
  form: UseFormReturn<Typed, unknown, Clean>,
  save: (values: Clean) => Promise<void>,
  onSuccess: () => void = noop,
) {
  const { t } = useTranslation();
  const { errors, isSubmitting, isSubmitSuccessful } = form.formState;

  // After the screen closed, a failure would go unseen and a success would navigate from the wrong screen.
  useBackInterceptor(isSubmitting, noop);

  const handleSuccess = useEffectEvent(onSuccess);
  useEffect(() => {
    if (isSubmitSuccessful) {
      handleSuccess();
    }
  }, [isSubmitSuccessful]);

  const submit = form.handleSubmit(async values => {
    try {
      await save(values);
    } catch (error) {
      const { code, fields = {} } = detailOf(error);
      const field = Object.keys(fields).find(name => name in form.getValues());
      form.setError(
        (field ?? 'root') as Path<Typed>,
        { message: field ? fields[field] : code },
        { shouldFocus: true },
      );
    }
  });

  return {
    submit: () => (isSubmitting ? undefined : submit()),
    busy: isSubmitting,
    fault: errors.root ? errorText(t, errors.root.message) : null,
  };
}
