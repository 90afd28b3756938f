import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText, Column, ListGroup, Row} from '../../../components/ui';
import {
  FAULTS,
  listActiveFindings,
  listWeakFindings,
} from '../../../domain/findings';
import type {Finding, Reading, SkippedCheck} from '../../../domain/records';
import {joinParts} from '../../../i18n/format';
import {SPACING} from '../../../theme';
import {useFindingText} from '../useFindingText';
import {Disclosure} from './Disclosure';
import {FindingHeading} from './FindingHeading';

type Assessment = Pick<Reading, 'findings' | 'skippedChecks'>;

interface Props {
  assessment: Assessment;
  renderFindingButtons?: (finding: Finding) => ReactNode;
  renderSkippedCheckButtons?: (skippedCheck: SkippedCheck) => ReactNode;
  /** The last row. */
  children?: ReactNode;
}

interface EntryProps {
  title: string;
  message: string;
  buttons: ReactNode;
}

function Entry({title, message, buttons}: EntryProps) {
  return (
    <Column gap="none">
      <AppText variant="control">{title}</AppText>
      <AppText>{message}</AppText>
      {buttons ? (
        <Row gap="xl" wrap style={styles.buttons}>
          {buttons}
        </Row>
      ) : null}
    </Column>
  );
}

/** Names the checks that ran, so that a skipped check is never read as "no fault". */
function NoFindingHeading({findings, skippedChecks}: Assessment) {
  const {t} = useTranslation();
  const checkedFaults = FAULTS.filter(
    fault => !skippedChecks.some(check => check.fault === fault),
  ).map(fault => t(`findings.fault.${fault}`));
  // Every radial reading skips misalignment, so that alone does not make it incomplete.
  const isComplete = skippedChecks.every(
    ({cause}) => cause === 'no_axial_reading',
  );
  const completeTitle = t(
    findings.length > 0 ? 'findings.noActiveFinding' : 'findings.noFault',
  );
  return checkedFaults.length === 0 ? (
    <FindingHeading
      isRow
      tone="neutral"
      title={t('findings.notAssessed')}
      subtitle={t('findings.noCheckRan')}
    />
  ) : (
    <FindingHeading
      isRow
      tone={isComplete ? 'brand' : 'neutral'}
      title={isComplete ? completeTitle : t('findings.partlyAssessed')}
      subtitle={t('findings.checked', {faults: checkedFaults.join(', ')})}
    />
  );
}

/** Everything of an assessment apart from its active findings. */
export function AssessmentDetails({
  assessment,
  renderFindingButtons,
  renderSkippedCheckButtons,
  children,
}: Props): ReactElement | null {
  const {t} = useTranslation();
  const getFindingText = useFindingText();
  const {findings, skippedChecks} = assessment;
  const weakFindings = listWeakFindings(findings);
  const dismissedFindings = findings.filter(({dismissedAt}) => dismissedAt);
  const activeCount = listActiveFindings(findings).length;
  const hasOnlyActiveFindings =
    activeCount > 0 &&
    activeCount === findings.length &&
    skippedChecks.length === 0;
  if (hasOnlyActiveFindings && !children) {
    return null;
  }

  function renderFinding(finding: Finding) {
    const {title, subtitle, evidence} = getFindingText(finding);
    return (
      <Entry
        key={finding.id}
        title={joinParts([title, subtitle])}
        message={evidence}
        buttons={renderFindingButtons?.(finding)}
      />
    );
  }

  return (
    <ListGroup>
      {activeCount === 0 && (
        <NoFindingHeading findings={findings} skippedChecks={skippedChecks} />
      )}
      {weakFindings.length > 0 && (
        <Disclosure
          icon={Eye}
          title={t('findings.patterns', {count: weakFindings.length})}>
          <AppText variant="secondary">{t('findings.patternsHint')}</AppText>
          {weakFindings.map(renderFinding)}
        </Disclosure>
      )}
      {skippedChecks.length > 0 && (
        <Disclosure
          icon={CircleQuestionMark}
          title={t('findings.skipped', {count: skippedChecks.length})}>
          {skippedChecks.map(check => (
            <Entry
              key={check.fault}
              title={t(`findings.fault.${check.fault}`)}
              message={t(`findings.skipCause.${check.cause}`)}
              buttons={renderSkippedCheckButtons?.(check)}
            />
          ))}
        </Disclosure>
      )}
      {dismissedFindings.length > 0 && (
        <Disclosure
          icon={EyeOff}
          title={t('findings.dismissed', {count: dismissedFindings.length})}>
          {dismissedFindings.map(renderFinding)}
        </Disclosure>
      )}
      {children}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  buttons: {marginBottom: -SPACING.sm},
});
