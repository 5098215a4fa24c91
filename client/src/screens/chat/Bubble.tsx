import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { pictogramsOf } from '../../chat/pictograms';
import type { ChatRow } from '../../chat/rows';
import { Icon, type IconName } from '../../components/Icon';
import { Medallion } from '../../components/Medallion';
import { Picture } from '../../components/Picture';
import { Text } from '../../components/Text';
import { formatDate } from '../../i18n/dates';
import { chat } from '../../store/chat';
import { useAppDispatch } from '../../store/hooks';
import { colors, MIN_TOUCH, radius, shadows, space } from '../../theme';
import type { Reader } from './reader';
import { useReadAloud } from './useReadAloud';

const marks: Record<ChatRow['status'], IconName> = {
  sending: 'clock-outline',
  sent: 'check',
  failed: 'refresh-circle',
};

function MessageBubble({
  id,
  body,
  status,
  timeMs,
  own,
  sender,
  opensRun,
  reader,
}: ChatRow & { reader: Reader }) {
  const { t, i18n } = useTranslation();
  const dispatch = useAppDispatch();
  const readAloud = useReadAloud();
  const drawn = pictogramsOf(body);
  const little = reader === 'little';
  const failed = status === 'failed';
  const avatarSize = little ? 48 : 38;

  const look = [
    styles.bubble,
    own && (reader === 'parent' ? styles.parents : styles.childs),
    opensRun && (own ? styles.tailRight : styles.tailLeft),
    little && styles.horizontal,
    failed && styles.failed,
  ];
  const content = (
    <>
      {opensRun && !own && !little && (
        <Text variant="caption" color="quiet" numberOfLines={1}>
          {sender?.name}
        </Text>
      )}
      {drawn ? (
        <View
          accessible
          role="img"
          aria-label={drawn
            .map(({ meaning }) => t(`chat.say.${meaning}`))
            .join(' ')}
          style={styles.pictures}
        >
          {drawn.map(({ picture }, index) => (
            <Picture key={index} name={picture} size={little ? 56 : 42} />
          ))}
        </View>
      ) : (
        <Text selectable={!little && !failed} style={styles.bodyText}>
          {body}
        </Text>
      )}
      {little && !drawn && (
        <Icon name="volume-high" size={28} color="childDeep" />
      )}
      {failed && !little && (
        <Text variant="caption" color="error">
          {t('chat.tapToResend')}
        </Text>
      )}
    </>
  );

  return (
    <View
      role="group"
      aria-label={own ? t('chat.you') : sender?.name}
      style={[styles.row, own && styles.mirrored, opensRun && styles.apart]}
    >
      {(!own || little) && (
        <View style={{ width: avatarSize }}>
          {opensRun && sender && (
            <Medallion picture={sender.avatar} size={avatarSize} />
          )}
        </View>
      )}
      {failed || little ? (
        <Pressable
          role="button"
          // Takes in the mark beside it.
          hitSlop={own ? { left: MIN_TOUCH } : null}
          onPress={() =>
            failed
              ? dispatch(chat.actions.queued({ id, body }))
              : readAloud(body)
          }
          style={({ pressed }) => [look, pressed && styles.pressed]}
        >
          {content}
        </Pressable>
      ) : (
        <View style={look}>{content}</View>
      )}
      <View style={[styles.aside, own && styles.ownAside]}>
        {own && (
          <View accessible role="img" aria-label={t(`chat.status.${status}`)}>
            <Icon
              name={marks[status]}
              size={failed ? 32 : little ? 24 : 16}
              color={failed ? 'error' : 'quiet'}
            />
          </View>
        )}
        {status === 'sent' && !little && (
          <Text variant="caption" color="quiet" maxFontSizeMultiplier={1.3}>
            {formatDate(i18n, new Date(timeMs), 'time')}
          </Text>
        )}
      </View>
    </View>
  );
}

export const Bubble = memo(MessageBubble);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6, marginTop: space.tiny },
  mirrored: { flexDirection: 'row-reverse' },
  apart: { marginTop: space.gap },
  bubble: {
    flexShrink: 1,
    justifyContent: 'center',
    paddingVertical: 10,
    paddingHorizontal: 14,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  parents: { backgroundColor: colors.parentTint },
  childs: { backgroundColor: colors.childTint },
  tailLeft: { borderTopLeftRadius: 6 },
  tailRight: { borderTopRightRadius: 6 },
  failed: {
    borderWidth: 1.5,
    borderColor: colors.error,
    backgroundColor: colors.errorTint,
  },
  horizontal: { flexDirection: 'row', alignItems: 'center', gap: space.small },
  bodyText: { flexShrink: 1 },
  pressed: { opacity: 0.7 },
  pictures: { flexDirection: 'row', flexWrap: 'wrap', gap: space.tiny },
  aside: {
    alignSelf: 'flex-end',
    alignItems: 'center',
    gap: 2,
    minWidth: 24,
    pointerEvents: 'none',
  },
  ownAside: { flexDirection: 'row-reverse', minWidth: MIN_TOUCH },
});
