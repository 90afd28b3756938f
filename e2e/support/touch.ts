/** Moves each finger from its `start` to its `end`, both relative to the centre of `chart`. */
export async function dragFingers(chart, fingers) {
  const page = chart.page();
  const {x, y, width, height} = await chart.boundingBox();
  const client = await page.context().newCDPSession(page);
  const stepCount = 12;
  for (let step = 0; step <= stepCount; step++) {
    const share = step / stepCount;
    await client.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: fingers.map(({start, end}, id) => ({
        id,
        x: x + width / 2 + start[0] + share * (end[0] - start[0]),
        y: y + height / 2 + start[1] + share * (end[1] - start[1]),
      })),
    });
  }
  await client.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
}
