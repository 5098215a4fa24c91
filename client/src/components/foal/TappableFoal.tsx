import { useState } from 'react';
import { Pressable } from 'react-native';
import { useTimeout } from '../../hooks/useTimeout';
import { Foal, type FoalPose } from './Foal';

const CHEER_DURATION_MS = 1400;

/** Cheers when tapped. It is decoration, so it takes no focus. */
export function TappableFoal({ pose, size }: { pose: FoalPose; size: number }) {
  const [isCheering, setIsCheering] = useState(false);
  useTimeout(() => setIsCheering(false), isCheering ? CHEER_DURATION_MS : null);

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => setIsCheering(true)}
    >
      <Foal pose={isCheering ? 'cheering' : pose} size={size} />
    </Pressable>
  );
}
