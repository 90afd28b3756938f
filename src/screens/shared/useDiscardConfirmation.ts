import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useConfirmation, type Confirmation} from '../../components/ui';

/**
 * Asks before the screen closes while `hasUnsavedWork` is true.
 * Call the returned function after saving, to leave without the question.
 */
export function useDiscardConfirmation(
  hasUnsavedWork: boolean,
  wording?: Partial<Confirmation>,
): () => void {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasUnsavedWork, async ({data}) => {
    const shouldLeave =
      isLeavingAllowed.current ||
      (await requestConfirmation({
        title: t('common.form.discardTitle'),
        message: t('common.form.discardMessage'),
        confirmLabel: t('common.form.discard'),
        cancelLabel: t('common.form.keepEditing'),
        isDestructive: true,
        ...wording,
      }));
    if (shouldLeave) {
      navigation.dispatch(data.action);
    }
  });

  return () => {
    isLeavingAllowed.current = true;
  };
}
