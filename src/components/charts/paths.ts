type Scale = (value: number) => number;

/**
 * Returns an SVG path through `values[firstIndex]` to `values[lastIndex]`.
 * Each pixel column keeps its minimum and maximum, so that no peak is lost.
 */
export function createSeriesPath(
  values: ArrayLike<number>,
  [firstIndex, lastIndex]: [number, number],
  scaleIndex: Scale,
  scaleValue: Scale,
): string {
  const widthPx = scaleIndex(lastIndex) - scaleIndex(firstIndex);
  const valuesPerPx = Math.max(1, (lastIndex - firstIndex) / widthPx);
  const vertices: string[] = [];

  function addVertex(index: number) {
    const x = Math.round(scaleIndex(index) * 10) / 10;
    const y = Math.round(scaleValue(values[index]) * 10) / 10;
    vertices.push(`${x} ${y}`);
  }

  for (let start = firstIndex; start <= lastIndex; start += valuesPerPx) {
    const end = Math.min(Math.ceil(start + valuesPerPx) - 1, lastIndex);
    let minIndex = Math.ceil(start);
    let maxIndex = minIndex;
    for (let index = minIndex + 1; index <= end; index++) {
      minIndex = values[index] < values[minIndex] ? index : minIndex;
      maxIndex = values[index] > values[maxIndex] ? index : maxIndex;
    }
    addVertex(Math.min(minIndex, maxIndex));
    if (minIndex !== maxIndex) {
      addVertex(Math.max(minIndex, maxIndex));
    }
  }
  return `M${vertices.join('L')}`;
}

export function createLinePath(vertices: {x: number; y: number}[]): string {
  return `M${vertices.map(({x, y}) => `${x} ${y}`).join('L')}`;
}
