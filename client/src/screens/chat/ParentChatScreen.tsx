import { useGuardianProfile } from '../../store/hooks';
import { ChatPage } from './ChatPage';
import { Composer } from './Composer';

export function ParentChatScreen() {
  const { id } = useGuardianProfile();

  return (
    <ChatPage reader="parent" readerId={id}>
      <Composer reader="parent" />
    </ChatPage>
  );
}
