import {getRecord} from '../database/records';
import type {Session} from '../sync/session';

export async function setFindingDismissed(
  session: Session,
  readingId: string,
  findingId: string,
  isDismissed: boolean,
): Promise<void> {
  await session.commit(async writer => {
    const {findings} = await getRecord(writer.connection, 'reading', readingId);
    const dismissedAt = isDismissed ? writer.timestamp : null;
    await writer.update('reading', readingId, {
      findings: findings.map(finding =>
        finding.id === findingId ? {...finding, dismissedAt} : finding,
      ),
    });
  });
}
