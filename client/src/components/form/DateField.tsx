import { useRef } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { Fill, Row } from '../Row';
import { Text } from '../Text';
import { Input } from './Input';
import { Labelled } from './Labelled';

const parts = [
  { name: 'year', digits: 4 },
  { name: 'month', digits: 2 },
  { name: 'day', digits: 2 },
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
  const boxes = useRef<(TextInput | null)[]>([]);
  const typed = parts.map((_, place) => field.value.split('-')[place] ?? '');

  function change(place: number, text: string) {
    const digits = text.replace(/\D/g, '');
    field.onChange(
      typed.map((part, index) => (index === place ? digits : part)).join('-'),
    );
    if (
      digits.length === parts[place].digits ||
      (digits !== '' && digits !== text)
    ) {
      boxes.current[place + 1]?.focus();
    }
  }

  return (
    <Labelled label={label} hint={hint} error={fieldState.error}>
      <Row gap="small">
        {parts.map((part, place) => (
          <Fill key={part.name}>
            <Text variant="caption" color="quiet">
              {t(`common.${part.name}`)}
            </Text>
            <Input
              ref={box => {
                boxes.current[place] = box;
                if (place === 0) {
                  field.ref(box);
                }
              }}
              aria-label={t(`common.${part.name}`)}
              inputMode="numeric"
              maxLength={part.digits}
              value={typed[place]}
              invalid={fieldState.invalid}
              onChangeText={text => change(place, text)}
            />
          </Fill>
        ))}
      </Row>
    </Labelled>
  );
}
