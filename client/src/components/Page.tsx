import { useIsFocused } from '@react-navigation/native';
import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  ScrollView,
  StatusBar,
  StyleSheet,
  View,
  type ScrollViewProps,
} from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { colors, MAX_CONTENT_WIDTH, MIN_TOUCH, radius, space } from '../theme';
import { Column } from './Column';
import { RoundButton } from './RoundButton';
import { Fill, Row } from './Row';
import { Steppe } from './Steppe';
import { Text } from './Text';

/** Screens shorter than this get a compact header. */
const COMPACT_BELOW_HEIGHT = 700;

interface Props {
  owner: 'parent' | 'child';
  title: string;
  /** A small line above the title. */
  kicker?: string;
  onBack?(): void;
  /** Buttons at the header's end. */
  actions?: ReactNode;
  children: ReactNode;
}

/** A coloured header over content that stays above the keyboard, and does its own scrolling. */
export function PageFrame({
  owner,
  title,
  kicker,
  onBack,
  actions,
  keyboardVerticalOffset,
  children,
}: Props & { keyboardVerticalOffset?: number }) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const { height } = useSafeAreaFrame();
  const isCompact = useIsLargeText() || height < COMPACT_BELOW_HEIGHT;
  const focused = useIsFocused();
  const ink = owner === 'parent' ? 'onDark' : 'text';

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={keyboardVerticalOffset}
      style={styles.page}
    >
      {focused && owner === 'parent' && <StatusBar barStyle="light-content" />}
      <View
        style={[
          styles.header,
          { paddingTop: top, backgroundColor: colors[owner] },
        ]}
      >
        <Row style={[styles.bar, isCompact && styles.compactBar]}>
          {onBack && (
            <RoundButton
              icon="arrow-left"
              label={t('common.back')}
              fill={owner === 'parent' ? 'parentDeep' : 'card'}
              color={ink}
              onPress={onBack}
            />
          )}
          <Fill style={styles.titles}>
            {kicker && (
              <Text variant="caption" color={ink} maxFontSizeMultiplier={1.3}>
                {kicker}
              </Text>
            )}
            <Text
              role="heading"
              variant={isCompact || title.length > 14 ? 'heading' : 'title'}
              color={ink}
              numberOfLines={2}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.3}
            >
              {title}
            </Text>
          </Fill>
          {actions}
        </Row>
      </View>
      {children}
    </KeyboardAvoidingView>
  );
}

/** The frame around a column that scrolls. */
export function Page({
  refreshControl,
  scrollRef,
  children,
  ...frame
}: Props &
  Pick<ScrollViewProps, 'refreshControl'> & { scrollRef?: Ref<ScrollView> }) {
  const { width, height } = useSafeAreaFrame();
  // A child's short forms would leave most of a tablet blank.
  const hasScenery = frame.owner === 'child' && width > MAX_CONTENT_WIDTH;

  return (
    <PageFrame {...frame}>
      <ScrollView
        ref={scrollRef}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
      >
        <Column>{children}</Column>
        {hasScenery && (
          <View style={styles.scenery}>
            <Steppe width={width} height={height * 0.34} />
          </View>
        )}
      </ScrollView>
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  header: {
    zIndex: 1,
    // The content slides under the round corners.
    marginBottom: -radius.header,
    alignItems: 'center',
    borderBottomLeftRadius: radius.header,
    borderBottomRightRadius: radius.header,
  },
  bar: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingVertical: space.inset,
    paddingHorizontal: space.side,
  },
  compactBar: { paddingVertical: space.small },
  scenery: {
    overflow: 'hidden',
    borderTopLeftRadius: radius.header,
    borderTopRightRadius: radius.header,
  },
  titles: { minHeight: MIN_TOUCH, justifyContent: 'center' },
  content: { flexGrow: 1, paddingTop: radius.header },
});
