import { chunk } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, useWindowDimensions } from 'react-native';
import { useAudio } from '../../audio/context';
import { pictograms } from '../../chat/pictograms';
import { Picture } from '../../components/Picture';
import { Row } from '../../components/Row';
import { colors, radius, space } from '../../theme';
import { useSend } from './useSend';

const keyRows = chunk(pictograms.slice(0, 8), 4);

/** What a child under 6 has in place of a keyboard. */
export function PictogramKeys() {
  const { t } = useTranslation();
  const audio = useAudio();
  const send = useSend();
  const height = useWindowDimensions().height < 700 ? 74 : 96;

  return keyRows.map((keys, row) => (
    <Row key={row} gap="small" style={styles.row}>
      {keys.map(({ emoji, picture, meaning }) => (
        <Pressable
          key={meaning}
          role="button"
          aria-label={t('chat.sendThis', { what: t(`chat.say.${meaning}`) })}
          onPress={() => {
            send(emoji);
            void audio.say(`chat.say.${meaning}`, 'little');
          }}
          style={({ pressed }) => [
            styles.key,
            { height },
            pressed && styles.pressed,
          ]}
        >
          <Picture name={picture} size={height * 0.6} />
        </Pressable>
      ))}
    </Row>
  ));
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.gap },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderBottomWidth: 6,
    borderRadius: radius.card,
    borderColor: colors.keyEdge,
    backgroundColor: colors.page,
  },
  pressed: {
    transform: [{ translateY: 3 }, { scale: 0.96 }],
    backgroundColor: colors.childTint,
  },
});
