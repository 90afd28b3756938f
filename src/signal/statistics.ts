export function computeMean(values: ArrayLike<number>): number {
  let sum = 0;
  for (let index = 0; index < values.length; index++) {
    sum += values[index];
  }
  return sum / values.length;
}

export function computeRms(values: Float64Array): number {
  return Math.sqrt(computeMean(values.map(value => value * value)));
}

export function computeMedian(values: Float64Array): number {
  return values.slice().sort()[Math.floor(values.length / 2)];
}

export function computeAbsolutePeak(values: Float64Array): number {
  return values.reduce((peak, value) => Math.max(peak, Math.abs(value)), 0);
}

export function subtractMean(values: Float64Array): Float64Array {
  const mean = computeMean(values);
  return values.map(value => value - mean);
}
