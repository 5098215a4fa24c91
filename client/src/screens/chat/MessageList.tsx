import { useIsFocused } from '@react-navigation/native';
import { localDay, MINUTE_MS } from '@unaga/core';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, FlatList, StyleSheet, View } from 'react-native';
import { rowsOf, type ChatRow } from '../../chat/rows';
import { Button } from '../../components/Button';
import { RoundButton } from '../../components/RoundButton';
import { Fill } from '../../components/Row';
import { useNow } from '../../hooks/useNow';
import { useAppSelector, useRuntime } from '../../store/hooks';
import { MAX_CONTENT_WIDTH, radius, space } from '../../theme';
import { Bubble } from './Bubble';
import { DayDivider } from './DayDivider';
import type { Reader } from './reader';
import { UnreadBadge } from './UnreadBadge';
import { useUnread } from './useUnread';

/** Within this distance of the newest message, the list follows new ones. */
const AT_NEWEST = 120;

interface Props {
  reader: Reader;
  readerId: string;
}

export function MessageList({ reader, readerId }: Props) {
  const { t } = useTranslation();
  const { chat } = useRuntime();
  const thread = useAppSelector(state => state.chat.thread);
  const outbox = useAppSelector(state => state.chat.own.outbox);
  const unread = useUnread();
  const focused = useIsFocused();
  const now = useNow(MINUTE_MS);
  const list = useRef<FlatList<ChatRow>>(null);
  const [atNewest, setAtNewest] = useState(true);
  const [paging, setPaging] = useState(false);

  const rows = useMemo(
    () => rowsOf(thread, outbox, readerId, now),
    [thread, outbox, readerId, now],
  );

  const seenSeq = unread && focused && atNewest && thread?.messages.at(-1)?.seq;
  // `now` is renewed when the app comes back, which is when a message that arrived in the pocket is seen.
  useEffect(() => {
    if (seenSeq && AppState.currentState === 'active') {
      chat.markRead(seenSeq);
    }
  }, [chat, seenSeq, now]);

  const showNewest = () => list.current?.scrollToOffset({ offset: 0 });
  const lastWrittenId = outbox.at(-1)?.id;
  useEffect(() => {
    if (lastWrittenId) {
      showNewest();
    }
  }, [lastWrittenId]);

  async function pageBack() {
    if (thread?.hasOlder && !paging) {
      setPaging(true);
      // After a failure the button is still there to press.
      await Promise.allSettled([chat.pageBack(thread.messages[0].seq)]);
      setPaging(false);
    }
  }

  return (
    <Fill>
      <FlatList
        ref={list}
        inverted
        role="log"
        aria-label={t('chat.title')}
        tabIndex={0}
        data={rows}
        initialNumToRender={14}
        renderItem={({ item }) => (
          <View>
            {item.opensDay && (
              <DayDivider
                day={item.opensDay}
                today={localDay(now)}
                wordless={reader === 'little'}
              />
            )}
            <Bubble {...item} reader={reader} />
          </View>
        )}
        ListFooterComponent={
          thread?.hasOlder ? (
            <Button
              tone="plain"
              icon="history"
              label={t('chat.older')}
              busy={paging}
              onPress={pageBack}
            />
          ) : null
        }
        onEndReached={pageBack}
        onScroll={({ nativeEvent }) =>
          setAtNewest(nativeEvent.contentOffset.y < AT_NEWEST)
        }
        maintainVisibleContentPosition={{
          minIndexForVisible: 0,
          autoscrollToTopThreshold: AT_NEWEST,
        }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {!atNewest && (
        <View style={styles.toNewest}>
          {unread && <UnreadBadge figure={unread.figure} />}
          <RoundButton
            icon="chevron-double-down"
            label={t('chat.newest')}
            onPress={showNewest}
          />
        </View>
      )}
    </Fill>
  );
}

const styles = StyleSheet.create({
  // The list is upside down, and so is its padding.
  content: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingTop: space.inset,
    paddingBottom: radius.header,
    paddingHorizontal: space.gap,
  },
  toNewest: {
    position: 'absolute',
    right: space.gap,
    bottom: space.gap,
    alignItems: 'center',
    gap: space.tiny,
  },
});
