import type {ReactElement} from 'react';
import {listActiveFindings} from '../../../domain/findings';
import type {NewReading} from '../../../domain/reading';
import {AssessmentDetails} from './AssessmentDetails';
import {FindingCard} from './FindingCard';

/** The assessment of a capture before it is saved. Renders nothing if the assistant did not run. */
export function DraftFindings({
  reading,
}: {
  reading: NewReading;
}): ReactElement | null {
  if (reading.assessedAt === null) {
    return null;
  }
  return (
    <>
      {listActiveFindings(reading.findings).map(finding => (
        <FindingCard key={finding.id} finding={finding} />
      ))}
      <AssessmentDetails assessment={reading} />
    </>
  );
}
