import memoize from 'lodash/memoize';

export interface ComplexArray {
  real: Float64Array;
  imaginary: Float64Array;
}

/** Returns e^(-2πik/size) for k below size/2. */
const getTwiddleFactors = memoize((size: number): ComplexArray => {
  const angles = Float64Array.from(
    {length: size / 2},
    (_, index) => (-2 * Math.PI * index) / size,
  );
  return {real: angles.map(Math.cos), imaginary: angles.map(Math.sin)};
});

const getBitReversedIndexes = memoize((size: number): Uint32Array => {
  if (!Number.isInteger(Math.log2(size))) {
    throw new RangeError(`size ${size} is not a power of two`);
  }
  const indexes = new Uint32Array(size);
  for (let index = 1; index < size; index++) {
    indexes[index] =
      indexes[Math.floor(index / 2)] / 2 + (index % 2) * (size / 2);
  }
  return indexes;
});

/** Returns the discrete Fourier transform of `input`, whose length is a power of two. */
export function computeFft(input: ComplexArray): ComplexArray {
  const size = input.real.length;
  const indexes = getBitReversedIndexes(size);
  const twiddles = getTwiddleFactors(size);
  const real = new Float64Array(size);
  const imaginary = new Float64Array(size);
  for (let index = 0; index < size; index++) {
    real[index] = input.real[indexes[index]];
    imaginary[index] = input.imaginary[indexes[index]];
  }
  for (let half = 1; half < size; half *= 2) {
    for (let offset = 0; offset < half; offset++) {
      const cosine = twiddles.real[(offset * size) / (2 * half)];
      const sine = twiddles.imaginary[(offset * size) / (2 * half)];
      for (let even = offset; even < size; even += 2 * half) {
        const odd = even + half;
        const oddReal = real[odd] * cosine - imaginary[odd] * sine;
        const oddImaginary = real[odd] * sine + imaginary[odd] * cosine;
        real[odd] = real[even] - oddReal;
        imaginary[odd] = imaginary[even] - oddImaginary;
        real[even] += oddReal;
        imaginary[even] += oddImaginary;
      }
    }
  }
  return {real, imaginary};
}

/** Returns bins 0 to size/2 of the transform of real `samples`. */
export function computeRealFft(samples: Float64Array): ComplexArray {
  const binCount = samples.length / 2 + 1;
  const {real, imaginary} = computeFft({
    real: samples,
    imaginary: new Float64Array(samples.length),
  });
  return {
    real: real.subarray(0, binCount),
    imaginary: imaginary.subarray(0, binCount),
  };
}
