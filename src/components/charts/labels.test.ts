import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import {layOutLineLabels, layOutMarkerLabels, layOutTickLabels} from './labels';

const CHART_WIDTH = 256;
const SPACINGS_PX = [0, 1, 4, 9, 18, 30, 45];

function createLabels(texts, spacingPx) {
  return texts
    .map((label, index) => ({label, x: 250 - spacingPx * index}))
    .reverse();
}

/** Returns the gaps between the chart's edges and consecutive boxes. */
function listGaps(boxes) {
  const edges = [
    0,
    ...sortBy(boxes, 'left').flatMap(({left, right}) => [left, right]),
    CHART_WIDTH,
  ];
  return range(0, edges.length, 2).map(
    index => edges[index + 1] - edges[index],
  );
}

it.each(SPACINGS_PX)(
  'keeps marker labels %s px apart clear of each other and the edges',
  spacingPx => {
    const markers = createLabels(
      ['2×BPFI', 'BPFO', 'BSF', '3×', '2×', '1×'],
      spacingPx,
    );

    expect(
      Math.min(...listGaps(layOutMarkerLabels(markers, CHART_WIDTH))),
    ).toBeGreaterThanOrEqual(0);
  },
);

it.each(SPACINGS_PX)(
  'keeps tick labels %s px apart clear of each other and the edges',
  spacingPx => {
    const ticks = createLabels(
      ['120000 CPM', '100000', '80000', '60000', '40000'],
      spacingPx,
    );

    expect(
      Math.min(...listGaps(layOutTickLabels(ticks, CHART_WIDTH))),
    ).toBeGreaterThanOrEqual(0);
  },
);

it('moves a marker label aside when there is room', () => {
  const boxes = layOutMarkerLabels(
    [
      {label: '3×', x: 80},
      {label: 'BPFO', x: 91},
    ],
    CHART_WIDTH,
  );

  expect(boxes.map(({label}) => label)).toEqual(['3×', 'BPFO']);
});

it('leaves out the later of two long labels at one position', () => {
  const boxes = layOutMarkerLabels(
    [
      {label: 'BPFO', x: 80},
      {label: '2×BSF', x: 81},
    ],
    CHART_WIDTH,
  );

  expect(boxes.map(({label}) => label)).toEqual(['BPFO']);
});

it('keeps the last tick, which carries the unit', () => {
  const ticks = createLabels(['400 Hz', '300', '200', '100'], 20);

  expect(layOutTickLabels(ticks, CHART_WIDTH).at(-1).label).toBe('400 Hz');
});

it('puts the labels of two close lines side by side', () => {
  const boxes = layOutLineLabels(
    [
      {label: 'Alarm 9', y: 50},
      {label: 'Warning 8.8', y: 54},
    ],
    [0, CHART_WIDTH],
    [],
  );

  expect(boxes[1].left).toBeGreaterThan(boxes[0].right);
});

it("moves a line's label past the position where the trace crosses it", () => {
  const trace = [
    {x: 0, y: 100},
    {x: 40, y: 0},
    {x: 250, y: 0},
  ];

  const [box] = layOutLineLabels(
    [{label: 'Alarm 9', y: 50}],
    [0, CHART_WIDTH],
    trace,
  );

  expect(box.left).toBe(36);
});
