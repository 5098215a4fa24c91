import { useTranslation } from 'react-i18next';
import { selectUnreadCount } from '../../store/chat';
import { useAppSelector } from '../../store/hooks';

const MOST_SHOWN = 9;

/** What the open profile's badge shows and says, or null with nothing unread. */
export function useUnread() {
  const { t } = useTranslation();
  const count = useAppSelector(state =>
    selectUnreadCount(state, state.profiles.openId),
  );

  return count === 0
    ? null
    : count > MOST_SHOWN
      ? { figure: `${MOST_SHOWN}+`, label: t('chat.manyUnread') }
      : { figure: String(count), label: t('chat.unread', { count }) };
}
