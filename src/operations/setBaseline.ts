import type {Session} from '../sync/session';

/** A null `readingId` removes the point's baseline. */
export function setBaseline(
  session: Session,
  pointId: string,
  readingId: string | null,
): Promise<void> {
  return session.commit(writer =>
    writer.update('point', pointId, {baselineReadingId: readingId}),
  );
}
