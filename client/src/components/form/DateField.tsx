import { useRef } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { Fill, Row } from '../Row';
import { Text } from '../Text';
import { Input } from './Input';
import { Labelled } from './Labelled';

const parts = [
  { name: 'year', digits: 4, max: 9999 },
  { name: 'month', digits: 2, max: 12 },
  { name: 'day', digits: 2, max: 31 },
] as const;

/** A box each for year, month and day: quicker than a calendar for a date years back, and never ambiguous. */
export function DateField({
  name,
  label,
  hint,
}: {
  name: string;
  label: string;
  hint?: string;
}) {
  const { t } = useTranslation();
  const { field, fieldState } = useController<Record<string, string>>({ name });
  const inputs = useRef<(TextInput | null)[]>([]);
  const values = parts.map((_, index) => field.value.split('-')[index] ?? '');

  function changePart(index: number, text: string) {
    const digits = text.replace(/\D/g, '');
    field.onChange(
      values
        .map((part, partIndex) => (partIndex === index ? digits : part))
        .join('-'),
    );
    const isAppending = digits.length > values[index].length;
    // No digit can follow a month of 2 to 9.
    const isComplete =
      digits.length === parts[index].digits ||
      (isAppending && Number(digits) * 10 > parts[index].max);
    const hasSeparator = digits !== '' && digits !== text;
    if (isComplete || hasSeparator) {
      inputs.current[index + 1]?.focus();
    }
  }

  return (
    <Labelled label={label} hint={hint} error={fieldState.error}>
      <Row gap="small">
        {parts.map((part, index) => (
          <Fill key={part.name}>
            <Text variant="caption" color="quiet">
              {t(`common.${part.name}`)}
            </Text>
            <Input
              ref={input => {
                inputs.current[index] = input;
                if (index === 0) {
                  field.ref(input);
                }
              }}
              aria-label={t(`common.${part.name}`)}
              inputMode="numeric"
              maxFontSizeMultiplier={1.2}
              maxLength={part.digits}
              value={values[index]}
              invalid={fieldState.invalid}
              onChangeText={text => changePart(index, text)}
            />
          </Fill>
        ))}
      </Row>
    </Labelled>
  );
}
