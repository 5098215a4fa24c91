import type { Whereabouts } from '@unaga/core';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { AvatarPin } from '../../../components/AvatarPin';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { RoundButton } from '../../../components/RoundButton';
import { showToast } from '../../../components/Toasts';
import { useDevice } from '../../../device/context';
import { formatAgo } from '../../../i18n/dates';
import { isStale } from './places';
import { accuracyOf, coordinatesOf, timeOf } from './wording';

interface Props {
  child: Whereabouts;
  now: Date;
  /** Left out while there is no map. The row then gives the coordinates. */
  onShow?(): void;
}

export function PlaceRow({ child, now, onShow }: Props) {
  const { t, i18n } = useTranslation();
  const { clipboard } = useDevice();
  const { nickname, avatar, point } = child;

  if (!point) {
    return (
      <ListRow picture={avatar} title={nickname} detail={t('location.map.off')}>
        <Icon name="map-marker-off-outline" color="quiet" />
      </ListRow>
    );
  }

  const stale = isStale(point, now);
  const coordinates = coordinatesOf(point);
  const lines = [
    t(stale ? 'location.map.lastSeen' : 'location.map.updated', {
      ago: formatAgo(i18n, new Date(point.recordedAt), now),
    }),
    `${timeOf(i18n, point, now)} · ${accuracyOf(i18n, point)}`,
    !onShow && coordinates,
  ];

  function copy() {
    clipboard.copy(coordinates);
    showToast(t('location.map.copied'));
  }

  return (
    <ListRow
      leading={<AvatarPin avatar={avatar} width={40} grey={stale} />}
      title={nickname}
      detail={compact(lines).join('\n')}
      onPress={onShow}
    >
      {!onShow && (
        <RoundButton
          icon="content-copy"
          label={t('location.map.copy', { nickname })}
          onPress={copy}
        />
      )}
    </ListRow>
  );
}
