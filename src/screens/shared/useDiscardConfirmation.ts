import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useConfirmation, type Confirmation} from '../../components/ui';

/** Asks before the screen closes while `hasUnsavedWork` is true. */
export function useDiscardConfirmation(
  hasUnsavedWork: boolean,
  wording?: Partial<Confirmation>,
): void {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();

  usePreventRemove(hasUnsavedWork, async ({data}) => {
    const shouldLeave = await requestConfirmation({
      title: t('common.form.discardTitle'),
      message: t('common.form.discardMessage'),
      confirmLabel: t('common.form.discard'),
      cancelLabel: t('common.form.keepEditing'),
      isDestructive: true,
      ...wording,
    });
    if (shouldLeave) {
      navigation.dispatch(data.action);
    }
  });
}
