import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useTrialControls } from '../trial/context';

interface Props {
  id: string | number;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Extends the touch area of the `Target` with this `id`. Marks, the hand and screen readers use the `Target` itself. */
export function TargetArea({ id, style, children }: Props) {
  const { open, tap } = useTrialControls();
  const name = String(id);

  return (
    <View
      onStartShouldSetResponder={() => open.has(name)}
      onResponderStart={() => tap(name)}
      style={style}
    >
      {children}
    </View>
  );
}
