import cases from '../../server/tests/cases/status.json';
import {getPointStatus, getReadingStatus, getWorstStatus} from './status';

const NO_LIMITS = {warn: null, alarm: null, lowWarn: null, lowAlarm: null};

it.each(cases)(
  'returns $expected for overall $overall and limits $limits',
  ({overall, limits, expected}) => {
    expect(getReadingStatus(overall, {...NO_LIMITS, ...limits})).toBe(expected);
  },
);

it('returns noData for a point without readings', () => {
  expect(getPointStatus(NO_LIMITS, null)).toBe('noData');
});

it('returns the most severe of several statuses', () => {
  expect(getWorstStatus(['ok', 'alarm', 'noData', 'warning'])).toBe('alarm');
});
