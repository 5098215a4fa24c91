import type { LocationPoint, Whereabouts } from '@unaga/core';
import { sortBy } from 'es-toolkit';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RoundButton } from '../../../components/RoundButton';
import type { MapProps } from '../../../device/location';
import { colors, space } from '../../../theme';
import { NamedPin } from './NamedPin';
import { isStale, regionAround } from './places';
import { timeOf } from './wording';

export interface SharingChild extends Whereabouts {
  point: LocationPoint;
}

interface Props {
  MapView: ComponentType<MapProps>;
  sharing: SharingChild[];
  /** The child whom the map follows. Without one it shows them all. */
  chosen?: SharingChild;
  now: Date;
  onChoose(childId: string | null): void;
  onTilesDrawn(): void;
}

export function FamilyMap({
  MapView,
  sharing,
  chosen,
  now,
  onChoose,
  onTilesDrawn,
}: Props) {
  const { t, i18n } = useTranslation();

  const pins = sortBy(sharing, [child => Number(child === chosen)]).map(
    ({ id, nickname, avatar, point }) => {
      const stale = isStale(point, now);
      const time = timeOf(i18n, point, now);
      return {
        ...point,
        id,
        label: t(stale ? 'location.map.stalePin' : 'location.map.pin', {
          nickname,
          time,
        }),
        drawing: <NamedPin {...{ nickname, avatar, time, stale }} />,
        halo: `${stale ? colors.quiet : colors.parent}26`,
        onPress: () => onChoose(id),
      };
    },
  );

  return (
    <>
      <MapView
        region={regionAround(
          (chosen ? [chosen] : sharing).map(({ point }) => point),
        )}
        pins={pins}
        onTilesDrawn={onTilesDrawn}
      />
      {chosen && sharing.length > 1 && (
        <View style={styles.corner}>
          <RoundButton
            icon="arrow-expand-all"
            label={t('location.map.showAll')}
            onPress={() => onChoose(null)}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', right: space.gap, top: space.gap },
});
