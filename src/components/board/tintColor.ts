import { interpolateColor } from 'react-native-reanimated';

import { TINT_BAND_COUNT } from '@geometry/runGeometry';
import type { BoardColors } from '@styles/themes';

export function getTintColor(
  bandIndex: number,
  { firstVisited, lastVisited }: BoardColors
): string {
  return interpolateColor(bandIndex, [0, TINT_BAND_COUNT - 1], [firstVisited, lastVisited]);
}
