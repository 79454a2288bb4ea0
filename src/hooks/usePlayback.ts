import { useEffect, useMemo, useState } from 'react';
import {
  Easing,
  ReduceMotion,
  type SharedValue,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { useFocusLoss } from './useFocusLoss';
import { useServices } from './useServices';

const REPORT_INTERVAL_MS = 100;

/** Keeps its identity while frames advance, so that memoised controls do not render with them. */
export interface PlaybackController {
  isPlaying: boolean;
  framesPerSecond: number;
  togglePlaying(): void;
  pausePlayback(): void;
  /** Pauses at `frameIndex`, clamped to [0, frameCount]. */
  seekTo(frameIndex: number): void;
  seekBy(frameOffset: number): void;
  changeSpeed(framesPerSecond: number): void;
}

export interface Playback {
  frameCount: number;
  /** The current frame, for the board. It advances on the UI thread. */
  frame: SharedValue<number>;
  /** The current frame, for React. It follows ten times a second, and exactly when stopped. */
  frameIndex: number;
  controller: PlaybackController;
}

/** The position at one monotonic time, from which each thread derives later positions. */
interface Anchor {
  position: number;
  /** Null while paused. */
  timeMs: number | null;
  framesPerSecond: number;
}

function getPosition({ position, timeMs, framesPerSecond }: Anchor, nowMs: number): number {
  return timeMs === null ? position : position + ((nowMs - timeMs) * framesPerSecond) / 1000;
}

/** Turns elapsed time into a frame in [0, frameCount]. Starts paused at frame 0. */
export function usePlayback(frameCount: number, initialFramesPerSecond: number): Playback {
  const { clock } = useServices();
  const position = useSharedValue(0);
  const frame = useDerivedValue(() => Math.floor(position.get()));
  const [frameIndex, setFrameIndex] = useState(0);
  const [anchor, setAnchor] = useState<Anchor>({
    position: 0,
    timeMs: null,
    framesPerSecond: initialFramesPerSecond,
  });

  useEffect(() => {
    // Assigning a plain value first stops withTiming from inheriting the last start time.
    position.set(anchor.position);
    if (anchor.timeMs === null) return;

    const duration = ((frameCount - anchor.position) * 1000) / anchor.framesPerSecond;
    position.set(
      withTiming(frameCount, { duration, easing: Easing.linear, reduceMotion: ReduceMotion.Never })
    );
    const intervalId = setInterval(() => {
      const currentFrame = Math.floor(getPosition(anchor, clock.getMonotonicMs()));
      setFrameIndex(Math.min(currentFrame, frameCount));
    }, REPORT_INTERVAL_MS);
    const timeoutId = setTimeout(() => {
      setFrameIndex(frameCount);
      setAnchor({ ...anchor, position: frameCount, timeMs: null });
    }, duration);
    return () => {
      clearInterval(intervalId);
      clearTimeout(timeoutId);
    };
  }, [anchor, clock, frameCount, position]);

  const controller = useMemo<PlaybackController>(() => {
    const isPlaying = anchor.timeMs !== null;
    const getCurrentPosition = () => getPosition(anchor, clock.getMonotonicMs());

    function moveAnchor(to: number, shouldPlay: boolean, framesPerSecond = anchor.framesPerSecond) {
      const clampedPosition = Math.max(0, Math.min(to, frameCount));
      const timeMs = shouldPlay ? clock.getMonotonicMs() : null;
      setAnchor({ position: clampedPosition, timeMs, framesPerSecond });
      setFrameIndex(Math.floor(clampedPosition));
    }

    const seekBy = (frameOffset: number) =>
      moveAnchor(Math.floor(getCurrentPosition()) + frameOffset, false);
    const startPlayback = () =>
      moveAnchor(anchor.position < frameCount ? anchor.position : 0, true);
    const pausePlayback = () => seekBy(0);

    return {
      isPlaying,
      framesPerSecond: anchor.framesPerSecond,
      togglePlaying: isPlaying ? pausePlayback : startPlayback,
      pausePlayback,
      seekTo: to => moveAnchor(to, false),
      seekBy,
      changeSpeed: framesPerSecond => moveAnchor(getCurrentPosition(), isPlaying, framesPerSecond),
    };
  }, [anchor, clock, frameCount]);

  useFocusLoss(controller.pausePlayback);

  return { frameCount, frame, frameIndex, controller };
}
