import { useIsFocused } from '@react-navigation/native';
import { locationApi, MINUTE_MS, type Reply } from '@unaga/core';
import { sortBy } from 'es-toolkit';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { Banner } from '../../../components/Banner';
import { ListSection } from '../../../components/ListSection';
import { Page } from '../../../components/Page';
import { QueryState } from '../../../components/QueryState';
import { Text } from '../../../components/Text';
import { useDevice } from '../../../device/context';
import { useIsTablet } from '../../../hooks/useIsTablet';
import { useNow } from '../../../hooks/useNow';
import { useTimeout } from '../../../hooks/useTimeout';
import { familyData } from '../../../store/familyData';
import { colors, radius } from '../../../theme';
import { FamilyMap, type SharingChild } from './FamilyMap';
import { NoMap } from './NoMap';
import { PlaceRow } from './PlaceRow';

const TILES_WAIT_MS = 10_000;
/** On a network that blocks the live channel, a pin still comes and goes within a minute. */
const POLL_MS = 40_000;

const { useWhereaboutsQuery } = familyData.injectEndpoints({
  endpoints: build => ({
    whereabouts: build.query<Reply<typeof locationApi.map>, void>({
      query: () => [locationApi.map],
      providesTags: ['location', 'children'],
    }),
  }),
});

export function MapScreen() {
  const { t } = useTranslation();
  const { MapView } = useDevice();
  const { height } = useSafeAreaFrame();
  const isTablet = useIsTablet();
  const now = useNow(MINUTE_MS);
  const focused = useIsFocused();
  const query = useWhereaboutsQuery(undefined, {
    pollingInterval: focused ? POLL_MS : 0,
  });
  const scrollRef = useRef<ScrollView>(null);
  const [chosenId, setChosenId] = useState<string | null>(null);
  const [tiles, setTiles] = useState<'awaited' | 'drawn' | 'late'>('awaited');

  const children = query.data?.children ?? [];
  const sharing = children.filter(
    (child): child is SharingChild => child.point !== null,
  );
  const mapped = MapView !== null && sharing.length > 0;
  const lack = sharing.length > 0 ? 'noKey' : 'nobody';

  useTimeout(
    () => setTiles('late'),
    mapped && focused && tiles === 'awaited' ? TILES_WAIT_MS : null,
  );

  function focusChildPin(childId: string) {
    setChosenId(childId);
    scrollRef.current?.scrollTo({ y: 0 });
  }

  return (
    <Page
      scrollRef={scrollRef}
      owner="parent"
      layout={mapped ? 'wide' : 'regular'}
      title={t('location.map.title')}
      kicker={
        sharing.length > 0
          ? t('location.map.count', {
              sharing: sharing.length,
              children: children.length,
            })
          : undefined
      }
    >
      <QueryState of={query} />
      {mapped && (
        <View
          style={[styles.map, { height: height * (isTablet ? 0.56 : 0.44) }]}
        >
          <FamilyMap
            MapView={MapView}
            sharing={sharing}
            chosen={sharing.find(({ id }) => id === chosenId)}
            now={now}
            onChoose={setChosenId}
            onTilesDrawn={() => setTiles('drawn')}
          />
        </View>
      )}
      {mapped && tiles === 'late' && (
        <Banner icon="map-outline" text={t('location.map.noTiles')} />
      )}
      {query.data && !mapped && (
        <NoMap
          pose={lack === 'nobody' ? 'resting' : 'pointing'}
          title={t(`location.map.${lack}.title`)}
          text={t(`location.map.${lack}.text`)}
        />
      )}
      {children.length > 0 && (
        <ListSection>
          {sortBy(children, [({ point }) => Number(!point)]).map(child => (
            <PlaceRow
              key={child.id}
              child={child}
              now={now}
              onShow={
                mapped && tiles !== 'late'
                  ? () => focusChildPin(child.id)
                  : undefined
              }
            />
          ))}
        </ListSection>
      )}
      {sharing.length > 0 && (
        <Text variant="caption" color="quiet" centered>
          {t('location.map.footnote')}
        </Text>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  map: {
    minHeight: 300,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.line,
  },
});
