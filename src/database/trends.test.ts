import range from 'lodash/range';
import {buildPointReading} from '../../dev/builders';
import {createPhone, openPhoneSession} from '../../test/phone';
import {createPlant} from '../../test/plant';
import {getRecentTrends} from './trends';

it('returns the latest eight counted values, oldest first', async () => {
  const {server, point} = createPlant();
  const session = await openPhoneSession(await createPhone(server));
  await session.commit(async writer => {
    for (const day of range(1, 12)) {
      await writer.create(
        'reading',
        buildPointReading(point, {
          overall: day,
          takenAt: new Date(2020, 0, day).toISOString(),
          exclusionReason: day === 9 ? 'bad_data' : null,
        }),
      );
    }
  });

  const trends = await session.database.read(connection =>
    getRecentTrends(connection, [point.id]),
  );

  expect(trends[point.id].map(({overall}) => overall)).toEqual([
    3, 4, 5, 6, 7, 8, 10, 11,
  ]);
});
