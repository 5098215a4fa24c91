import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState } from '../../components/EmptyState';
import { Foal } from '../../components/foal/Foal';
import { PageFrame } from '../../components/Page';
import { QueryState } from '../../components/QueryState';
import { useAppSelector, useRuntime } from '../../store/hooks';
import { colors, MAX_CONTENT_WIDTH, radius, shadows, space } from '../../theme';
import { ChatNotice } from './ChatNotice';
import { Members } from './Members';
import { MessageList } from './MessageList';
import type { Reader } from './reader';

interface Props {
  reader: Reader;
  readerId: string;
  onBack?(): void;
  /** The means to write, in the tray under the thread. */
  children: ReactNode;
}

function NoMessages({ reader }: Pick<Props, 'reader'>) {
  const { t } = useTranslation();
  const { chat } = useRuntime();
  const arrived = useAppSelector(state => state.chat.thread !== null);
  const loadFailed = useAppSelector(state => state.chat.loadFailed);

  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.empty}>
      {arrived && reader === 'little' && <Foal pose="waiting" size={140} />}
      {!arrived && (
        <QueryState
          of={{
            error: loadFailed ? { code: 'unreachable' } : undefined,
            isFetching: false,
            refetch: chat.catchUp,
          }}
        />
      )}
      {arrived && reader !== 'little' && (
        <EmptyState
          pose="waiting"
          title={t('chat.empty')}
          text={t('chat.closed')}
        />
      )}
    </ScrollView>
  );
}

export function ChatPage({ reader, readerId, onBack, children }: Props) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const bottomInset = use(BottomTabBarHeightContext) ? 0 : bottom;
  const paddingBottom = bottomInset + space.gap;
  const opened = useAppSelector(state => state.chat.opened);
  const empty = useAppSelector(
    ({ chat }) => !chat.thread?.messages.length && !chat.own.outbox.length,
  );

  return (
    <PageFrame
      owner={reader === 'parent' ? 'parent' : 'child'}
      title={t('chat.name')}
      onBack={onBack}
      // The keyboard covers the bottom inset, so the tray's inset padding stays behind it.
      keyboardVerticalOffset={-bottomInset}
      actions={<Members edge={reader === 'parent' ? 'parent' : 'child'} />}
    >
      {empty ? (
        <NoMessages reader={reader} />
      ) : (
        <MessageList reader={reader} readerId={readerId} />
      )}
      {opened && (
        <View style={[styles.tray, { paddingBottom }]}>
          <ChatNotice wordless={reader === 'little'} />
          {children}
        </View>
      )}
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  empty: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.small,
    padding: space.side,
    paddingTop: radius.header + space.small,
  },
  tray: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    gap: space.small,
    paddingTop: space.gap,
    borderTopLeftRadius: radius.header,
    borderTopRightRadius: radius.header,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
});
