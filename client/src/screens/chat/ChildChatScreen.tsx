import { useSpokenLine } from '../../audio/useSpokenLine';
import type { ChildProps } from '../../navigation/routes';
import { useChildProfile } from '../../store/hooks';
import { usePractice } from '../child/usePractice';
import { ChatPage } from './ChatPage';
import { Composer } from './Composer';
import { PictogramKeys } from './PictogramKeys';

export function ChildChatScreen({ navigation }: ChildProps<'Chat'>) {
  const { id } = useChildProfile();
  const { band } = usePractice();
  useSpokenLine(band === 'little' ? 'chat.say.tapPicture' : null, band);

  return (
    <ChatPage reader={band} readerId={id} onBack={navigation.goBack}>
      {band === 'little' ? <PictogramKeys /> : <Composer reader={band} />}
    </ChatPage>
  );
}
