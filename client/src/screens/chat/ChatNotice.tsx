import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useVoiceOverAnnouncement } from '../../hooks/useVoiceOverAnnouncement';
import { useAppSelector } from '../../store/hooks';
import { space } from '../../theme';

/** The most pressing first. */
const notices = [
  {
    when: 'saveFailed',
    text: 'errors.device_fault',
    icon: 'alert-circle-outline',
    color: 'error',
  },
  {
    when: 'offline',
    text: 'chat.offline',
    icon: 'cloud-off-outline',
    color: 'quiet',
  },
  { when: 'slowed', text: 'chat.slowed', icon: 'timer-sand', color: 'quiet' },
] as const;

/** Says why messages are waiting. */
export function ChatNotice({ wordless }: { wordless: boolean }) {
  const { t } = useTranslation();
  const notice = useAppSelector(({ chat, storageStatus }) => {
    const conditions = { ...chat, ...storageStatus };
    return notices.find(({ when }) => conditions[when]);
  });
  useVoiceOverAnnouncement(notice && t(notice.text));

  return (
    notice && (
      <Row
        accessible
        role="status"
        aria-live="polite"
        aria-label={t(notice.text)}
        gap="small"
        style={styles.notice}
      >
        <Icon
          name={notice.icon}
          size={wordless ? 26 : 20}
          color={notice.color}
        />
        {(!wordless || notice.color === 'error') && (
          <Text
            variant="caption"
            maxFontSizeMultiplier={1.3}
            color={notice.color}
            style={styles.words}
          >
            {t(notice.text)}
          </Text>
        )}
      </Row>
    )
  );
}

const styles = StyleSheet.create({
  notice: { justifyContent: 'center', paddingHorizontal: space.side },
  words: { flexShrink: 1 },
});
