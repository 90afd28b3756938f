import {buildAsset, buildSite} from '../../dev/builders';
import {buildNewPoint} from './pointDefaults';

function buildPointOnSite(alarmDefaults, input) {
  const site = buildSite({alarmDefaults});
  return buildNewPoint(site, buildAsset(site), {name: 'Point', ...input});
}

it('starts a visual point with warn 3 and alarm 4', () => {
  expect(buildPointOnSite([], {technique: 'visual'})).toMatchObject({
    warn: 3,
    alarm: 4,
  });
});

it("prefers the site's default to the built-in one", () => {
  const alarmDefault = {technique: 'visual', warn: null, alarm: 5};

  expect(buildPointOnSite([alarmDefault], {technique: 'visual'})).toMatchObject(
    alarmDefault,
  );
});

it('lets the input override a default', () => {
  expect(buildPointOnSite([], {technique: 'process', unit: 'bar'}).unit).toBe(
    'bar',
  );
});
