import {createSeriesPath} from './paths';

const WIDTH_PX = 300;

function listVertices(values, interval) {
  const scaleX = x =>
    ((x - interval[0]) / (interval[1] - interval[0])) * WIDTH_PX;
  return createSeriesPath({values, step: 1}, interval, scaleX, y => y)
    .slice(1)
    .split('L')
    .map(vertex => vertex.split(' ').map(Number));
}

it.each([0, 1, 2047, 4095])('keeps a one-sample peak at index %s', index => {
  const values = new Float64Array(4096);
  values[index] = 9;

  expect(listVertices(values, [0, 4095]).map(([, y]) => y)).toContain(9);
});

it('has at most two vertices per pixel column', () => {
  const values = Float64Array.from({length: 4096}, (_, index) =>
    Math.sin(index),
  );

  expect(listVertices(values, [0, 4095]).length).toBeLessThanOrEqual(
    2 * (WIDTH_PX + 1),
  );
});

it('reaches past both edges of an interval that ends between values', () => {
  expect(
    listVertices([0, 1, 2, 3, 4, 5], [1.5, 3.5]).map(([, y]) => y),
  ).toEqual([1, 2, 3, 4]);
});
