import memoize from 'lodash/memoize';

const MIN_SIZE = 4;

export interface ComplexArray {
  real: Float64Array;
  imaginary: Float64Array;
}

export function createComplexArray(size: number): ComplexArray {
  return {real: new Float64Array(size), imaginary: new Float64Array(size)};
}

/** Returns e^(-2πik/size) for k below `size`. */
const getTwiddleFactors = memoize((size: number): ComplexArray => {
  const angles = Float64Array.from(
    {length: size},
    (_, index) => (-2 * Math.PI * index) / size,
  );
  return {real: angles.map(Math.cos), imaginary: angles.map(Math.sin)};
});

const getBitReversedIndexes = memoize((size: number): Uint32Array => {
  if (size < MIN_SIZE || !Number.isInteger(Math.log2(size))) {
    throw new RangeError(`size ${size} is not a power of two of 4 or more`);
  }
  const indexes = new Uint32Array(size);
  for (let index = 1; index < size; index++) {
    indexes[index] =
      indexes[Math.floor(index / 2)] / 2 + (index % 2) * (size / 2);
  }
  return indexes;
});

/**
 * Returns the 2-point transforms of the input in bit-reversed order. Input value k is
 * `inputReal[k × stride]` and `inputImaginary[k × stride]`.
 */
function transformPairs(
  inputReal: Float64Array,
  inputImaginary: Float64Array,
  stride: number,
): ComplexArray {
  const size = inputReal.length / stride;
  const indexes = getBitReversedIndexes(size);
  const halfLength = inputReal.length / 2;
  const output = createComplexArray(size);
  const {real, imaginary} = output;
  for (let index = 0; index < size; index += 2) {
    const source = indexes[index] * stride;
    const firstReal = inputReal[source];
    const firstImaginary = inputImaginary[source];
    const secondReal = inputReal[source + halfLength];
    const secondImaginary = inputImaginary[source + halfLength];
    real[index] = firstReal + secondReal;
    imaginary[index] = firstImaginary + secondImaginary;
    real[index + 1] = firstReal - secondReal;
    imaginary[index + 1] = firstImaginary - secondImaginary;
  }
  return output;
}

/** Joins each two transforms of `span` points into one, in place. */
function applyRadix2Pass({real, imaginary}: ComplexArray, span: number) {
  const size = real.length;
  const {real: cosines, imaginary: sines} = getTwiddleFactors(2 * span);
  for (let offset = 0; offset < span; offset++) {
    const cosine = cosines[offset];
    const sine = sines[offset];
    for (let even = offset; even < size; even += 2 * span) {
      const odd = even + span;
      const oddReal = real[odd] * cosine - imaginary[odd] * sine;
      const oddImaginary = real[odd] * sine + imaginary[odd] * cosine;
      real[odd] = real[even] - oddReal;
      imaginary[odd] = imaginary[even] - oddImaginary;
      real[even] += oddReal;
      imaginary[even] += oddImaginary;
    }
  }
}

/**
 * Joins each four transforms of `span` points into one, in place. They lie in
 * bit-reversed order: those of the samples 4n, 4n + 2, 4n + 1 and 4n + 3.
 */
function applyRadix4Pass({real, imaginary}: ComplexArray, span: number) {
  const size = real.length;
  const step = 4 * span;
  const {real: cosines, imaginary: sines} = getTwiddleFactors(step);
  for (let offset = 0; offset < span; offset++) {
    const cosine1 = cosines[offset];
    const sine1 = sines[offset];
    const cosine2 = cosines[2 * offset];
    const sine2 = sines[2 * offset];
    const cosine3 = cosines[3 * offset];
    const sine3 = sines[3 * offset];
    for (let index0 = offset; index0 < size; index0 += step) {
      const index1 = index0 + span;
      const index2 = index1 + span;
      const index3 = index2 + span;
      const real0 = real[index0];
      const imaginary0 = imaginary[index0];
      const real1 = real[index2];
      const imaginary1 = imaginary[index2];
      const real2 = real[index1];
      const imaginary2 = imaginary[index1];
      const real3 = real[index3];
      const imaginary3 = imaginary[index3];

      const rotatedReal1 = real1 * cosine1 - imaginary1 * sine1;
      const rotatedImaginary1 = real1 * sine1 + imaginary1 * cosine1;
      const rotatedReal2 = real2 * cosine2 - imaginary2 * sine2;
      const rotatedImaginary2 = real2 * sine2 + imaginary2 * cosine2;
      const rotatedReal3 = real3 * cosine3 - imaginary3 * sine3;
      const rotatedImaginary3 = real3 * sine3 + imaginary3 * cosine3;

      const evenSumReal = real0 + rotatedReal2;
      const evenSumImaginary = imaginary0 + rotatedImaginary2;
      const evenDifferenceReal = real0 - rotatedReal2;
      const evenDifferenceImaginary = imaginary0 - rotatedImaginary2;
      const oddSumReal = rotatedReal1 + rotatedReal3;
      const oddSumImaginary = rotatedImaginary1 + rotatedImaginary3;
      const oddDifferenceReal = rotatedReal1 - rotatedReal3;
      const oddDifferenceImaginary = rotatedImaginary1 - rotatedImaginary3;

      real[index0] = evenSumReal + oddSumReal;
      imaginary[index0] = evenSumImaginary + oddSumImaginary;
      real[index1] = evenDifferenceReal + oddDifferenceImaginary;
      imaginary[index1] = evenDifferenceImaginary - oddDifferenceReal;
      real[index2] = evenSumReal - oddSumReal;
      imaginary[index2] = evenSumImaginary - oddSumImaginary;
      real[index3] = evenDifferenceReal - oddDifferenceImaginary;
      imaginary[index3] = evenDifferenceImaginary + oddDifferenceReal;
    }
  }
}

/** Completes, in place, the transform that `transformPairs` began. */
function joinPairs(values: ComplexArray): ComplexArray {
  const size = values.real.length;
  let span = 2;
  for (; 4 * span <= size; span *= 4) {
    applyRadix4Pass(values, span);
  }
  if (span < size) {
    applyRadix2Pass(values, span);
  }
  return values;
}

/** Returns the discrete Fourier transform of `input`, whose length is a power of two. */
export function computeFft(input: ComplexArray): ComplexArray {
  return joinPairs(transformPairs(input.real, input.imaginary, 1));
}

/**
 * Returns bins 0 to size/2 of the transform of real `samples`. It transforms the even and
 * odd samples as the real and imaginary parts of one signal of half the size.
 */
export function computeRealFft(samples: Float64Array): ComplexArray {
  const halfSize = samples.length / 2;
  const {real: packedReal, imaginary: packedImaginary} = joinPairs(
    transformPairs(samples, samples.subarray(1), 2),
  );
  const {real: cosines, imaginary: sines} = getTwiddleFactors(samples.length);
  const output = createComplexArray(halfSize + 1);
  const {real, imaginary} = output;
  real[0] = packedReal[0] + packedImaginary[0];
  real[halfSize] = packedReal[0] - packedImaginary[0];
  for (let bin = 1, mirror = halfSize - 1; bin <= mirror; bin++, mirror--) {
    const mirrorReal = packedReal[mirror];
    const mirrorImaginary = packedImaginary[mirror];
    const evenReal = (packedReal[bin] + mirrorReal) / 2;
    const evenImaginary = (packedImaginary[bin] - mirrorImaginary) / 2;
    const oddReal = evenImaginary + mirrorImaginary;
    const oddImaginary = mirrorReal - evenReal;
    const cosine = cosines[bin];
    const sine = sines[bin];
    const rotatedReal = oddReal * cosine - oddImaginary * sine;
    const rotatedImaginary = oddReal * sine + oddImaginary * cosine;
    real[bin] = evenReal + rotatedReal;
    imaginary[bin] = evenImaginary + rotatedImaginary;
    real[mirror] = evenReal - rotatedReal;
    imaginary[mirror] = rotatedImaginary - evenImaginary;
  }
  return output;
}

/** Returns the magnitudes of the first `count` values. */
export function computeMagnitudes(
  {real, imaginary}: ComplexArray,
  count = real.length,
): Float64Array {
  const {sqrt} = Math;
  const magnitudes = new Float64Array(count);
  for (let index = 0; index < count; index++) {
    const x = real[index];
    const y = imaginary[index];
    magnitudes[index] = sqrt(x * x + y * y);
  }
  return magnitudes;
}
