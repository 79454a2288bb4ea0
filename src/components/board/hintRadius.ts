/** Returns the radius, in cell units, of the hint dot `index` cells after the nearest one. */
export function getHintRadius(index: number): number {
  return 0.42 - 0.035 * index;
}
