import {buildAsset, buildPoint, buildSite} from '../dev/builders';
import {FakeServer} from './fakeApi';

/** Returns a fake server with a site, "Cooling pump" at 1480 RPM and its point "Motor DE H". */
export function createPlant({
  role = 'technician',
  site = {},
  asset = {},
  point = {},
} = {}) {
  const server = new FakeServer(role);
  const siteRecord = server.insertRecord('site', buildSite(site));
  const assetRecord = server.insertRecord(
    'node',
    buildAsset(siteRecord, asset),
  );
  const pointRecord = server.insertRecord(
    'point',
    buildPoint(assetRecord, point),
  );
  return {server, site: siteRecord, asset: assetRecord, point: pointRecord};
}
