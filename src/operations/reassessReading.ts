import {getHistory} from '../database/history';
import {getRecord} from '../database/records';
import type {PointContext} from '../database/tree';
import type {Finding, Reading} from '../domain/records';
import type {Session} from '../sync/session';
import {assessReading} from './assessReading';
import {loadVibrationData} from './loadVibrationData';

/** A finding that repeats an earlier one keeps its id and its dismissal. */
function mergeFinding(finding: Finding, earlierFindings: Finding[]): Finding {
  const earlier = earlierFindings.find(
    ({fault, stage, component}) =>
      fault === finding.fault &&
      stage === finding.stage &&
      component === finding.component,
  );
  return earlier
    ? {...finding, id: earlier.id, dismissedAt: earlier.dismissedAt}
    : finding;
}

/** Assesses a stored reading with the point's current bearing data, limits and baseline. */
export async function reassessReading(
  session: Session,
  pointContext: PointContext,
  reading: Reading,
): Promise<void> {
  const data = await loadVibrationData(session, reading);
  const history = await session.database.read(connection =>
    getHistory(connection, pointContext.point, reading.takenAt),
  );
  const assessment =
    data && assessReading(pointContext, {...data, reading, history});
  if (!assessment) {
    throw new Error(
      `reading ${reading.id} has no waveform or no speed, or diagnosticsEnabled is false`,
    );
  }
  await session.commit(async writer => {
    const {findings} = await getRecord(
      writer.connection,
      'reading',
      reading.id,
    );
    await writer.update('reading', reading.id, {
      assessedAt: writer.timestamp,
      findings: assessment.findings.map(finding =>
        mergeFinding(finding, findings),
      ),
      skippedChecks: assessment.skippedChecks,
    });
  });
}
