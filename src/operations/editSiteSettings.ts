import isEqual from 'lodash/isEqual';
import {getRecord} from '../database/records';
import type {Site} from '../domain/records';
import type {Session} from '../sync/session';

export function setDiagnosticsEnabled(
  session: Session,
  siteId: string,
  diagnosticsEnabled: boolean,
): Promise<void> {
  return session.commit(writer =>
    writer.update('site', siteId, {diagnosticsEnabled}),
  );
}

/** Replaces the site's default for one technique, and gives its limits to `pointIds`. */
export function saveAlarmDefault(
  session: Session,
  siteId: string,
  alarmDefault: Site['alarmDefaults'][number],
  pointIds: string[],
): Promise<void> {
  const {technique, warn, alarm} = alarmDefault;
  return session.commit(async writer => {
    const {alarmDefaults} = await getRecord(writer.connection, 'site', siteId);
    if (!alarmDefaults.some(entry => isEqual(entry, alarmDefault))) {
      await writer.update('site', siteId, {
        alarmDefaults: [
          ...alarmDefaults.filter(entry => entry.technique !== technique),
          alarmDefault,
        ],
      });
    }
    for (const pointId of pointIds) {
      await writer.update('point', pointId, {warn, alarm});
    }
  });
}
