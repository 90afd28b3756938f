import {useTranslation} from 'react-i18next';
import {useSnackbar} from '../../components/ui';
import {MAX_EVIDENCE_COUNT} from '../../domain/actions';
import type {Action} from '../../domain/records';
import {useSession} from '../../hooks/useSession';
import {
  addEvidence,
  EvidenceLimitError,
  type EvidenceSource,
} from '../../operations/evidence';

/** Returns `addEvidence` with a message for an action that another phone has just filled. */
export function useAddEvidence(): (
  action: Action,
  source: EvidenceSource,
) => Promise<void> {
  const {t} = useTranslation();
  const session = useSession();
  const showSnackbar = useSnackbar();
  return async (action, source) => {
    try {
      await addEvidence(session, action, source);
    } catch (error) {
      if (!(error instanceof EvidenceLimitError)) {
        throw error;
      }
      showSnackbar(t('actions.evidence.notAdded', {max: MAX_EVIDENCE_COUNT}));
    }
  };
}
