import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useSpokenLine } from '../../audio/useSpokenLine';
import { AdaptiveRow } from '../../components/AdaptiveRow';
import { BigKey } from '../../components/BigKey';
import { Dialog } from '../../components/Dialog';
import { Medallion } from '../../components/Medallion';
import { Text } from '../../components/Text';

const tips = [
  { tip: 'kind', picture: 'red-heart', fill: 'parentTint' },
  { tip: 'secret', picture: 'locked', fill: 'tileBlue' },
  { tip: 'worried', picture: 'raised-hand', fill: 'tileGreen' },
] as const;

interface Props {
  spoken: boolean;
  onAgree(): void;
  onClose(): void;
}

export function SafetyReminder({ spoken, onAgree, onClose }: Props) {
  const { t } = useTranslation();
  useSpokenLine(spoken ? 'chat.say.safety' : null);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Dialog title={t('chat.safety.title')} onClose={onClose}>
      {tips.map(({ tip, picture, fill }) => (
        <AdaptiveRow
          key={tip}
          leading={<Medallion picture={picture} size={48} fill={fill} />}
        >
          <Text>{t(`chat.safety.${tip}`)}</Text>
        </AdaptiveRow>
      ))}
      <BigKey
        variant="secondary"
        icon="send"
        label={t('chat.safety.agree')}
        onPress={onAgree}
      />
    </Dialog>
  );
}
