import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { ChildProps } from '../../navigation/routes';
import { HomeTile } from '../child/home/HomeTile';
import { UnreadBadge } from './UnreadBadge';
import { useUnread } from './useUnread';

export function ChatTile() {
  const { t } = useTranslation();
  const navigation = useNavigation<ChildProps<'Home'>['navigation']>();
  const unread = useUnread();

  return (
    <HomeTile
      picture="speech-balloon"
      label={t('chat.name')}
      fill="parentTint"
      badge={unread && <UnreadBadge figure={unread.figure} />}
      badgeLabel={unread?.label}
      onPress={() => navigation.navigate('Chat')}
    />
  );
}
