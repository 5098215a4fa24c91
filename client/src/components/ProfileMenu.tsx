import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AllowRemindersButton } from './AllowRemindersButton';
import { useRuntime } from '../store/hooks';
import { BigKey } from './BigKey';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { LanguageToggle } from './LanguageToggle';
import { Fill, Row } from './Row';
import { SignOutDialog } from './SignOutDialog';
import { Text } from './Text';

interface Props {
  profileId: string;
  title: string;
  /** What it takes to come back. */
  signOutWarning: string;
  onClose(): void;
}

export function ProfileMenu({
  profileId,
  title,
  signOutWarning,
  onClose,
}: Props) {
  const { t } = useTranslation();
  const { switching } = useRuntime();
  const [step, setStep] = useState<'menu' | 'confirming'>('menu');

  return step === 'menu' ? (
    <Dialog title={title} onClose={onClose}>
      <BigKey
        variant="secondary"
        icon="account-switch"
        label={t('profiles.switch')}
        onPress={() => switching.askFor(null)}
      />
      <Row>
        <Fill>
          <Text>{t('common.language')}</Text>
        </Fill>
        <LanguageToggle />
      </Row>
      <AllowRemindersButton />
      <Button
        tone="soft"
        icon="logout"
        label={t('common.signOut')}
        onPress={() => setStep('confirming')}
      />
    </Dialog>
  ) : (
    <SignOutDialog
      profileId={profileId}
      warning={signOutWarning}
      onClose={onClose}
    />
  );
}
