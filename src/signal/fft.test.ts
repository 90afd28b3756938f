import seedrandom from 'seedrandom';
import {computeRealFft} from './fft';

function computeDftBin(samples, bin) {
  let real = 0;
  let imaginary = 0;
  samples.forEach((value, index) => {
    const angle = (-2 * Math.PI * bin * index) / samples.length;
    real += value * Math.cos(angle);
    imaginary += value * Math.sin(angle);
  });
  return {real, imaginary};
}

it.each([8, 1024, 2048, 4096])(
  'equals the direct DFT of %d random samples',
  size => {
    const random = seedrandom(String(size));
    const samples = Float64Array.from({length: size}, () => random() - 0.5);

    const {real, imaginary} = computeRealFft(samples);

    const errors = Array.from({length: size / 2 + 1}, (_, bin) => {
      const expected = computeDftBin(samples, bin);
      return Math.hypot(
        real[bin] - expected.real,
        imaginary[bin] - expected.imaginary,
      );
    });
    expect(Math.max(...errors)).toBeLessThan(1e-9);
  },
);

it('refuses a size that is not a power of two', () => {
  expect(() => computeRealFft(new Float64Array(12))).toThrow(
    'is not a power of two',
  );
});
