import { fields } from '@unaga/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AlertText } from '../../components/AlertText';
import { Input } from '../../components/form/Input';
import { RoundButton } from '../../components/RoundButton';
import { Fill, Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { errorText } from '../../i18n/errorText';
import { chat } from '../../store/chat';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { MIN_TOUCH, space } from '../../theme';
import { QuickReplies } from './QuickReplies';
import type { Reader } from './reader';
import { SafetyReminder } from './SafetyReminder';
import { useSend } from './useSend';

const COUNTED_FROM = fields.MESSAGE_LENGTH - 50;

export function Composer({ reader }: { reader: Exclude<Reader, 'little'> }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const send = useSend();
  const draft = useAppSelector(state => state.chat.own.draft);
  const reminded = useAppSelector(state => state.chat.own.reminded);
  const [refused, setRefused] = useState(false);
  const [reminding, setReminding] = useState(false);

  const { data: body, error } = fields.messageBody.safeParse(draft);
  const length = fields.codePoints(draft.trim());
  const fault =
    (refused || length > fields.MESSAGE_LENGTH) && error?.issues[0].message;

  function sendDraft(checked: string) {
    send(checked);
    dispatch(chat.actions.typed(''));
  }

  function submit() {
    if (body === undefined) {
      setRefused(true);
    } else if (reader === 'parent' || reminded) {
      sendDraft(body);
    } else {
      setReminding(true);
    }
  }

  return (
    <>
      {draft === '' && <QuickReplies />}
      {(fault || length >= COUNTED_FROM) && (
        <Row style={styles.remarks}>
          <Fill>
            {fault && (
              <AlertText variant="caption" maxFontSizeMultiplier={1.3}>
                {errorText(t, fault)}
              </AlertText>
            )}
          </Fill>
          {length >= COUNTED_FROM && (
            <Text
              variant="caption"
              maxFontSizeMultiplier={1.3}
              color={fault ? 'error' : 'quiet'}
            >
              {length} / {fields.MESSAGE_LENGTH}
            </Text>
          )}
        </Row>
      )}
      <Row gap="small" style={styles.writing}>
        <Fill>
          <Input
            multiline
            maxFontSizeMultiplier={1.5}
            autoCorrect
            aria-label={t('chat.message')}
            placeholder={t('chat.message')}
            invalid={Boolean(fault)}
            value={draft}
            onChangeText={text => {
              setRefused(false);
              dispatch(chat.actions.typed(text));
            }}
            style={styles.input}
          />
        </Fill>
        <RoundButton
          icon="send"
          label={t('chat.send')}
          fill={reader === 'parent' ? 'parent' : 'childDeep'}
          color="onDark"
          onPress={submit}
        />
      </Row>
      {reminding && body !== undefined && (
        <SafetyReminder
          spoken={reader === 'middle'}
          onClose={() => setReminding(false)}
          onAgree={() => {
            setReminding(false);
            dispatch(chat.actions.reminded());
            sendDraft(body);
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  remarks: { paddingHorizontal: space.side },
  writing: { alignItems: 'flex-end', paddingHorizontal: space.gap },
  input: {
    minHeight: MIN_TOUCH,
    maxHeight: 120,
    paddingVertical: 11,
    paddingHorizontal: space.inset,
    borderRadius: MIN_TOUCH / 2,
  },
});
