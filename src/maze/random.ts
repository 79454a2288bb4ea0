/** Returns a pseudorandom integer in [0, bound). */
export type DrawInt = (bound: number) => number;

/** Creates a mulberry32 generator whose output in [0, 1) is scaled by `bound` and floored. */
export function createMulberry32(seed: number): DrawInt {
  const { imul } = Math;
  let state = seed | 0;
  return bound => {
    state = (state + 0x6d2b79f5) | 0;
    let bits = imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + imul(bits ^ (bits >>> 7), bits | 61);
    const fraction = ((bits ^ (bits >>> 14)) >>> 0) / 0x100000000;
    return (fraction * bound) >>> 0;
  };
}
