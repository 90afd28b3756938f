/** These run on every sample of a capture, so they use loops: Hermes has no JIT to inline callbacks. */

function computeMean(values: ArrayLike<number>): number {
  const {length} = values;
  let sum = 0;
  for (let index = 0; index < length; index++) {
    sum += values[index];
  }
  return sum / length;
}

export function computeRms(values: Float64Array): number {
  const {length} = values;
  let sum = 0;
  for (let index = 0; index < length; index++) {
    sum += values[index] * values[index];
  }
  return Math.sqrt(sum / length);
}

export function computeQuantile(values: Float64Array, share: number): number {
  return values.slice().sort()[Math.floor(values.length * share)];
}

export function computeMedian(values: Float64Array): number {
  return computeQuantile(values, 0.5);
}

/**
 * Returns the median of the `halfWidth` values on each side of every index. It is exact
 * at multiples of `halfWidth` and interpolated between them, which needs few sorts.
 */
export function computeRunningMedian(
  values: Float64Array,
  halfWidth: number,
): Float64Array {
  const getMedianAt = (index: number) =>
    computeMedian(
      values.subarray(Math.max(0, index - halfWidth), index + halfWidth + 1),
    );
  const lastIndex = values.length - 1;
  const medians = new Float64Array(values.length);
  medians[0] = getMedianAt(0);
  for (let start = 0; start < lastIndex; start += halfWidth) {
    const end = Math.min(start + halfWidth, lastIndex);
    const startMedian = medians[start];
    const slope = (getMedianAt(end) - startMedian) / (end - start);
    for (let index = start + 1; index <= end; index++) {
      medians[index] = startMedian + slope * (index - start);
    }
  }
  return medians;
}

export function computeExtent(values: ArrayLike<number>): {
  min: number;
  max: number;
} {
  const {length} = values;
  let min = Infinity;
  let max = -Infinity;
  for (let index = 0; index < length; index++) {
    const value = values[index];
    if (value < min) {
      min = value;
    }
    if (value > max) {
      max = value;
    }
  }
  return {min, max};
}

export function computeAbsolutePeak(values: Float64Array): number {
  const {min, max} = computeExtent(values);
  return Math.max(max, -min);
}

/** Returns the deviations of `values` from their mean, multiplied by `scale`. */
export function subtractMean(
  values: ArrayLike<number>,
  scale = 1,
): Float64Array {
  const {length} = values;
  const mean = computeMean(values);
  const deviations = new Float64Array(length);
  for (let index = 0; index < length; index++) {
    deviations[index] = (values[index] - mean) * scale;
  }
  return deviations;
}
