export function clampNumber(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

export function interpolateNumber(from: number, to: number, fraction: number): number {
  return from + (to - from) * fraction;
}

/** Binary search for the last index whose value is at most `target`. Returns -1 if none is. */
export function findFloorIndex(
  length: number,
  getValue: (index: number) => number,
  target: number,
): number {
  let low = 0;
  let high = length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (getValue(middle) <= target) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low - 1;
}
