import { fields } from '@unaga/core';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { OtpInput, type OtpInputRef } from 'react-native-otp-entry';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { colors, fonts, radius, space } from '../../theme';

const ERASE = 'erase';
const rows = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  [null, '0', ERASE],
];

interface Props {
  pin: string;
  disabled: boolean;
  onChange(pin: string): void;
}

export function PinPad({ pin, disabled, onChange }: Props) {
  const { t } = useTranslation();
  const boxes = useRef<OtpInputRef>(null);
  useEffect(() => boxes.current?.setValue(pin), [pin]);

  return (
    <>
      <View
        accessible
        role="img"
        aria-label={t('welcome.pinProgress', { typed: pin.length })}
        style={styles.boxes}
      >
        <View aria-hidden>
          <OtpInput
            ref={boxes}
            disabled
            secureTextEntry
            autoFocus={false}
            numberOfDigits={fields.PIN_LENGTH}
            textInputProps={{ autoComplete: 'off', textContentType: 'none' }}
            textProps={{ allowFontScaling: false }}
            theme={{
              pinCodeContainerStyle: styles.box,
              filledPinCodeContainerStyle: styles.filled,
              pinCodeTextStyle: styles.dot,
            }}
          />
        </View>
      </View>
      <View style={styles.pad}>
        {rows.map(row => (
          <View key={row[1]} style={styles.row}>
            {row.map(key => (
              <View key={key ?? 'gap'} style={styles.slot}>
                {key && (
                  <Pressable
                    role="button"
                    aria-label={key === ERASE ? t('welcome.erase') : key}
                    disabled={disabled}
                    onPress={() =>
                      onChange(key === ERASE ? pin.slice(0, -1) : pin + key)
                    }
                    style={({ pressed }) => [
                      styles.key,
                      pressed && styles.filled,
                      disabled && styles.waiting,
                    ]}
                  >
                    {key === ERASE ? (
                      <Icon name="backspace-outline" size={28} />
                    ) : (
                      <Text variant="title">{key}</Text>
                    )}
                  </Pressable>
                )}
              </View>
            ))}
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  boxes: { alignSelf: 'center', width: 232, pointerEvents: 'none' },
  box: {
    width: 50,
    height: 50,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.childDeep,
    backgroundColor: colors.card,
  },
  filled: { backgroundColor: colors.childTint },
  dot: { color: colors.childDeep, fontFamily: fonts.bold, fontSize: 34 },
  pad: { flexGrow: 1, maxHeight: 400, gap: space.small },
  row: { flexGrow: 1, flexDirection: 'row', gap: space.small },
  slot: { flex: 1, minHeight: 62 },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    borderWidth: 2,
    borderBottomWidth: 6,
    borderColor: colors.keyEdge,
    backgroundColor: colors.card,
  },
  waiting: { opacity: 0.5 },
});
