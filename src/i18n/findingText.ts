import mapValues from 'lodash/mapValues';
import {i18n} from '.';
import {getConfidenceLevel, isFindingCode} from '../domain/findings';
import type {Language} from '../domain/preferences';
import type {Finding} from '../domain/records';
import {getFormat, joinParts} from './format';

export interface FindingText {
  /** "Bearing, stage 3". */
  title: string;
  /** "Outer race · High confidence". */
  subtitle: string;
  /** Which peaks, in which spectrum. */
  evidence: string;
  /** The recommended step. */
  step: string;
}

/** A finding whose `code` is unknown falls back to its stored English `text`. */
export function getFindingText(
  finding: Omit<Finding, 'id' | 'dismissedAt'>,
  language: Language,
): FindingText {
  const t = i18n.getFixedT(language);
  const {code, component, confidence} = finding;
  const subtitle = joinParts([
    component && t(`findings.component.${component}`),
    t(`findings.confidence.${getConfidenceLevel(confidence)}`),
  ]);
  if (!isFindingCode(code)) {
    const title = t(`findings.fault.${finding.fault}`);
    return {title, subtitle, evidence: finding.text, step: ''};
  }
  const values = mapValues(finding.parameters, value =>
    getFormat(language).formatNumber(value),
  );
  return {
    title: t(`findings.${code}.title`),
    subtitle,
    evidence: t(`findings.${code}.evidence`, {replace: values}),
    step: t(`findings.${code}.step`),
  };
}
