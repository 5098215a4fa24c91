import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet } from 'react-native';
import { pictograms } from '../../chat/pictograms';
import { Picture } from '../../components/Picture';
import { colors, MIN_TOUCH, radius, space } from '../../theme';
import { useSend } from './useSend';

export function QuickReplies() {
  const { t } = useTranslation();
  const send = useSend();

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      contentContainerStyle={styles.replies}
    >
      {pictograms.map(({ emoji, picture, meaning }) => (
        <Pressable
          key={meaning}
          role="button"
          aria-label={t('chat.sendThis', { what: t(`chat.say.${meaning}`) })}
          onPress={() => send(emoji)}
          style={({ pressed }) => [styles.reply, pressed && styles.pressed]}
        >
          <Picture name={picture} size={30} />
        </Pressable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  replies: { gap: space.small, paddingHorizontal: space.gap },
  reply: {
    width: MIN_TOUCH,
    height: MIN_TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.round,
    borderColor: colors.line,
    backgroundColor: colors.page,
  },
  pressed: { transform: [{ scale: 0.9 }], backgroundColor: colors.line },
});
