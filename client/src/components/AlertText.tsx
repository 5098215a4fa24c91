import type { ComponentProps } from 'react';
import { useVoiceOverAnnouncement } from '../hooks/useVoiceOverAnnouncement';
import { Text } from './Text';

interface Props extends ComponentProps<typeof Text> {
  children: string;
}

/** Text that a screen reader announces when it appears or changes. */
export function AlertText(props: Props) {
  useVoiceOverAnnouncement(props.children);
  return <Text role="alert" aria-live="polite" color="error" {...props} />;
}
