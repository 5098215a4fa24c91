import { chat } from '../../store/chat';
import { useAppDispatch } from '../../store/hooks';
import { newId } from '../../lib/newId';

export function useSend() {
  const dispatch = useAppDispatch();
  return (body: string) => dispatch(chat.actions.queued({ id: newId(), body }));
}
