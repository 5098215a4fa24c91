import { useRef } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { Fill, Row } from '../Row';
import { Text } from '../Text';
import { Input } from './Input';
import { Labelled } from './Labelled';

const dateParts = [
  { name: 'year', digits: 4 },
  { name: 'month', digits: 2 },
  { name: 'day', digits: 2 },
] as const;

const timeParts = [
  { name: 'hour', digits: 2 },
  { name: 'minute', digits: 2 },
] as const;

interface Props {
  name: string;
  label?: string;
  hint?: string;
}

/** A box each for year, month and day: quicker than a calendar for a date years back, and never ambiguous. */
export const DateField = (props: Props) => (
  <DigitBoxes {...props} parts={dateParts} separator="-" />
);

export const TimeField = (props: Props) => (
  <DigitBoxes {...props} parts={timeParts} separator=":" />
);

function DigitBoxes({
  name,
  label,
  hint,
  parts,
  separator,
}: Props & { parts: typeof dateParts | typeof timeParts; separator: string }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController<Record<string, string | null>>({
    name,
  });
  const boxes = useRef<(TextInput | null)[]>([]);
  const typed = parts.map(
    (_, place) => field.value?.split(separator)[place] ?? '',
  );

  function change(place: number, text: string) {
    const digits = text.replace(/\D/g, '');
    field.onChange(
      typed
        .map((part, index) => (index === place ? digits : part))
        .join(separator),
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
