import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { detailOf } from '../../api/ApiError';
import { errorText } from '../../i18n/errorText';

/** Submits a form, and puts a refusal beside the field that it is about, or else in `fault`. */
export function useSubmit<Typed extends FieldValues, Clean>(
  form: UseFormReturn<Typed, unknown, Clean>,
  save: (values: Clean) => Promise<void>,
) {
  const { t } = useTranslation();
  const { errors, isSubmitting } = form.formState;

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
