import { useEffect, useMemo } from 'react';
import { type PanGestureConfig, usePanGesture } from 'react-native-gesture-handler';

import type { MoveController } from './moveController';
import { createSwipeTracker } from './swipeTracker';

export function useSwipeGesture(controller: MoveController) {
  const tracker = useMemo(() => createSwipeTracker(controller), [controller]);
  useEffect(() => tracker.endTouch, [tracker]);

  // The tracker takes absolute points, because translation restarts from 0 on activation.
  const config = useMemo<PanGestureConfig>(
    () => ({
      testID: 'swipe-gesture',
      // The callbacks dispatch to Redux, so they run on the JavaScript thread.
      disableReanimated: true,
      maxPointers: 1,
      onBegin: tracker.beginTouch,
      onActivate: tracker.moveTouch,
      onUpdate: tracker.moveTouch,
      onFinalize: tracker.endTouch,
    }),
    [tracker]
  );
  return usePanGesture(config);
}
