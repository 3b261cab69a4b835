import type { ReactNode } from 'react';
import Animated, { FlipInEasyX, LayoutAnimationConfig } from 'react-native-reanimated';
import type { JobStatus } from '@/server/src/domain/jobs';

interface StatusTransitionProps {
  status: JobStatus;
  children: ReactNode;
}

/** Animates `children` in each time a step changes `status`, and not on mount. */
export function StatusTransition({ status, children }: StatusTransitionProps): ReactNode {
  return (
    <LayoutAnimationConfig skipEntering>
      <Animated.View key={status} entering={FlipInEasyX}>
        {children}
      </Animated.View>
    </LayoutAnimationConfig>
  );
}
