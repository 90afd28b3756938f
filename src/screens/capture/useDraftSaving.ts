import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Reading} from '../../domain/records';
import {isGoodCapture} from '../../domain/routeRuns';
import {useSession} from '../../hooks/useSession';
import type {VibrationDraft} from '../../operations/prepareVibrationReading';
import {saveVibrationReading} from '../../operations/saveVibrationReading';
import {useDiscardConfirmation} from '../shared/useDiscardConfirmation';
import {useOperation} from '../shared/useOperation';

export interface DraftSaving {
  save: () => void;
  isSaving: boolean;
  /** True while the draft is saved without a review. A failure then shows the review. */
  isAutomatic: boolean;
  errorMessage: string | null;
}

/** Saves `draft` on request, or at once if it is good and `savesGoodCaptures` is set. */
export function useDraftSaving(
  draft: VibrationDraft | null,
  savesGoodCaptures: boolean,
  onSaved: (reading: Reading) => void,
): DraftSaving {
  const {t} = useTranslation();
  const session = useSession();
  const {run, isRunning} = useOperation();
  const [failure, setFailure] = useState<{
    draft: VibrationDraft;
    message: string;
  } | null>(null);
  const [savedReading, setSavedReading] = useState<Reading | null>(null);
  const errorMessage = failure?.draft === draft ? failure.message : null;
  const isAutomatic =
    savesGoodCaptures &&
    draft !== null &&
    errorMessage === null &&
    isGoodCapture(draft.reading);

  useDiscardConfirmation(draft !== null && savedReading === null, {
    title: t('capture.discardTitle'),
    message: t('capture.discardMessage'),
    cancelLabel: t('capture.keep'),
  });

  function save() {
    if (draft !== null) {
      run(
        async () => setSavedReading(await saveVibrationReading(session, draft)),
        message => setFailure({draft, message}),
      );
    }
  }

  const saveAutomatically = useEffectEvent(save);
  useEffect(() => {
    if (isAutomatic) {
      saveAutomatically();
    }
  }, [isAutomatic]);

  const handleSaved = useEffectEvent(onSaved);
  useEffect(() => {
    if (savedReading) {
      handleSaved(savedReading);
    }
  }, [savedReading]);

  return {
    save,
    isSaving: isRunning || savedReading !== null,
    isAutomatic,
    errorMessage,
  };
}
