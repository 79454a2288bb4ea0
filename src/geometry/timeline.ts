import { EMPTY_PATH } from './paths';

/**
 * A path that changes with the frame: fragment `i` is visible from `startFrames[i]` up to but
 * excluding `endFrames[i]`. The fields are plain arrays, so that a worklet can capture them.
 */
export interface Timeline {
  fragments: string[];
  startFrames: number[];
  endFrames: number[];
}

export function createTimeline(): Timeline {
  return { fragments: [], startFrames: [], endFrames: [] };
}

/** Returns the index of the new fragment. */
export function addFragment(
  timeline: Timeline,
  fragment: string,
  startFrame: number,
  endFrame = Infinity
): number {
  timeline.startFrames.push(startFrame);
  timeline.endFrames.push(endFrame);
  return timeline.fragments.push(fragment) - 1;
}

export function getPathAtFrame(timeline: Timeline, frame: number): string {
  'worklet';
  const { fragments, startFrames, endFrames } = timeline;
  let path = EMPTY_PATH;
  for (let index = 0; index < fragments.length; index++) {
    if (startFrames[index] <= frame && frame < endFrames[index]) path += fragments[index];
  }
  return path;
}
