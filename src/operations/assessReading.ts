import {v4 as createUuid} from 'uuid';
import {diagnoseReading} from '../diagnostics/diagnoseReading';
import type {Diagnosis, History} from '../diagnostics/types';
import {getMachineData} from '../domain/capture';
import type {Finding, Node, Point, Reading, Site} from '../domain/records';
import {getFindingText} from '../i18n/findingText';
import type {VibrationData} from './loadVibrationData';

interface AssessmentContext {
  site: Pick<Site, 'diagnosticsEnabled'>;
  asset: Pick<Node, 'assetType' | 'rpm' | 'bearing'>;
  point: Pick<Point, 'axis' | 'warn' | 'rpm' | 'bearing'>;
}

type AssessedValues = Pick<Reading, 'overall' | 'metrics' | 'qualityFlags'>;

interface AssessmentInput extends VibrationData {
  reading: AssessedValues;
  history: History;
}

/** The assistant runs only where it is turned on, on vibration of a rotating asset with a speed. */
export function canAssessReading(
  {site, asset, point}: AssessmentContext,
  {metrics}: AssessedValues,
): boolean {
  return (
    site.diagnosticsEnabled &&
    getMachineData(point, asset).rpm !== null &&
    Boolean(metrics?.rpm)
  );
}

function createFinding(diagnosis: Diagnosis): Finding {
  const {evidence, step} = getFindingText({...diagnosis, text: ''}, 'en');
  return {
    ...diagnosis,
    id: createUuid(),
    text: `${evidence} ${step}`,
    dismissedAt: null,
  };
}

/** Returns null if the assistant does not run on the reading. */
export function assessReading(
  context: AssessmentContext,
  {reading, ...data}: AssessmentInput,
): Pick<Reading, 'findings' | 'skippedChecks'> | null {
  const {point, asset} = context;
  const {overall, metrics, qualityFlags} = reading;
  if (
    overall === null ||
    !metrics?.rpm ||
    !canAssessReading(context, reading)
  ) {
    return null;
  }
  const {diagnoses, skippedChecks} = diagnoseReading({
    ...data,
    overall,
    metrics,
    qualityFlags,
    speedHz: metrics.rpm / 60,
    axis: point.axis,
    bearing: getMachineData(point, asset).bearing,
    warnLimit: point.warn,
  });
  return {findings: diagnoses.map(createFinding), skippedChecks};
}
