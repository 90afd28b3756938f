import {useNavigation} from '@react-navigation/native';
import ClipboardPlus from 'lucide-react-native/icons/clipboard-plus';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ListGroup,
  TextButton,
  useSnackbar,
  type MenuItem,
} from '../../../components/ui';
import type {PointContext} from '../../../database/tree';
import {listActiveFindings} from '../../../domain/findings';
import type {Finding, Reading, SkippedCheck} from '../../../domain/records';
import {usePermission, useSession} from '../../../hooks/useSession';
import {canAssessReading} from '../../../operations/assessReading';
import {setFindingDismissed} from '../../../operations/setFindingDismissed';
import {useOperation} from '../../shared/useOperation';
import {AssessmentDetails} from './AssessmentDetails';
import {FindingCard} from './FindingCard';
import {FindingHeading} from './FindingHeading';
import {RunAssistantButton} from './RunAssistantButton';

interface Props {
  pointContext: PointContext;
  reading: Reading;
  /** `finding.peaks` holds the spectrum and frequencies to show. */
  onShowOnSpectrum?: (finding: Finding) => void;
}

/** The assessment of a saved reading. */
export function FindingList({
  pointContext,
  reading,
  onShowOnSpectrum,
}: Props): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const session = useSession();
  const showSnackbar = useSnackbar();
  const {run} = useOperation();
  const canEditFindings = usePermission('editFindings');
  const canEditTree = usePermission('editTree');
  const {point, asset} = pointContext;
  const canAssess = canAssessReading(pointContext, reading);
  const runButton = canAssess && canEditFindings && (
    <RunAssistantButton pointContext={pointContext} reading={reading} />
  );
  if (reading.assessedAt === null) {
    return canAssess ? (
      <ListGroup>
        <FindingHeading
          isRow
          tone="neutral"
          title={t('findings.notAssessed')}
          subtitle={t('findings.notAssessedHint')}
        />
        {runButton}
      </ListGroup>
    ) : null;
  }

  function listMenuItems(finding: Finding): MenuItem[] {
    const raiseItem = {
      label: t('findings.raiseActionForFinding'),
      icon: ClipboardPlus,
      onPress: () =>
        navigation.navigate('ActionForm', {
          assetId: asset.id,
          pointId: point.id,
          readingId: reading.id,
          findingId: finding.id,
        }),
    };
    const dismissItem = {
      label: t('findings.dismiss'),
      icon: EyeOff,
      onPress: () =>
        run(async () => {
          await setFindingDismissed(session, reading.id, finding.id, true);
          showSnackbar(t('findings.dismissDone'));
        }),
    };
    return canEditFindings ? [raiseItem, dismissItem] : [raiseItem];
  }

  function renderFindingButtons(finding: Finding) {
    if (finding.dismissedAt === null) {
      return (
        onShowOnSpectrum && (
          <TextButton
            label={t('findings.showOnSpectrum')}
            onPress={() => onShowOnSpectrum(finding)}
          />
        )
      );
    }
    return (
      canEditFindings && (
        <TextButton
          label={t('findings.restore')}
          onPress={() =>
            run(() =>
              setFindingDismissed(session, reading.id, finding.id, false),
            )
          }
        />
      )
    );
  }

  function renderSkippedCheckButtons({cause}: SkippedCheck) {
    return (
      cause === 'no_bearing_frequencies' &&
      canEditTree && (
        <TextButton
          label={t('findings.editBearing')}
          onPress={() => navigation.navigate('AssetForm', {assetId: asset.id})}
        />
      )
    );
  }

  return (
    <>
      {listActiveFindings(reading.findings).map(finding => (
        <FindingCard
          key={finding.id}
          finding={finding}
          menuItems={listMenuItems(finding)}
          onShowOnSpectrum={onShowOnSpectrum}
        />
      ))}
      <AssessmentDetails
        assessment={reading}
        renderFindingButtons={renderFindingButtons}
        renderSkippedCheckButtons={renderSkippedCheckButtons}>
        {runButton}
      </AssessmentDetails>
    </>
  );
}
