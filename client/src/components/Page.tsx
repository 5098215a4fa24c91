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
import { useIsTablet } from '../hooks/useIsTablet';
import { colors, layoutWidths, radius, space } from '../theme';
import { Column } from './Column';
import { PageScenery } from './PageScenery';
import { RoundButton } from './RoundButton';
import { Fill, Row } from './Row';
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
          <Fill>
            {kicker && (
              <Text variant="caption" color={ink} maxFontSizeMultiplier={1.3}>
                {kicker}
              </Text>
            )}
            <Text
              role="heading"
              variant={isCompact || onBack ? 'heading' : 'title'}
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

interface PageProps extends Props, Pick<ScrollViewProps, 'refreshControl'> {
  /** Selects the content width on a tablet. */
  layout?: keyof typeof layoutWidths;
  scrollRef?: Ref<ScrollView>;
}

/** The frame around a column that scrolls. */
export function Page({
  layout = 'narrow',
  refreshControl,
  scrollRef,
  children,
  ...frame
}: PageProps) {
  const { height } = useSafeAreaFrame();
  // A form alone would leave most of a tablet blank.
  const hasScenery = useIsTablet() && layout === 'narrow';

  return (
    <PageFrame {...frame}>
      <ScrollView
        ref={scrollRef}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
      >
        <Column
          style={[
            { maxWidth: layoutWidths[layout] },
            hasScenery && [styles.aboveScenery, { minHeight: height * 0.58 }],
          ]}
        >
          {children}
        </Column>
        {hasScenery && <PageScenery />}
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
    maxWidth: layoutWidths.wide,
    minHeight: 80,
    paddingVertical: space.small,
    paddingHorizontal: space.side,
  },
  compactBar: { minHeight: 64 },
  aboveScenery: { flexGrow: 0, paddingTop: space.large },
  content: { flexGrow: 1, paddingTop: radius.header },
});
