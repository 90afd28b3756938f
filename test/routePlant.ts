import range from 'lodash/range';
import {buildPoint, buildRoute} from '../dev/builders';
import {createPlant} from './plant';

/** Returns a plant with the route "Pump house weekly" over the vibration points "Point 1" to "Point N". */
export function createRoutePlant({pointCount = 3, ...options} = {}) {
  const plant = createPlant({...options, point: {name: 'Point 1'}});
  const {server, asset} = plant;
  const points = [
    plant.point,
    ...range(1, pointCount).map(sortIndex =>
      server.insertRecord(
        'point',
        buildPoint(asset, {name: `Point ${sortIndex + 1}`, sortIndex}),
      ),
    ),
  ];
  const route = server.insertRecord('route', buildRoute(points));
  return {...plant, points, route};
}
