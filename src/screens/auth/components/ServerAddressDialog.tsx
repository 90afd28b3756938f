import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AlertDialog, TextInputField} from '../../../components/ui';
import {MAX_LENGTHS} from '../../../domain/fieldLimits';
import {parseServerUrl} from '../../../domain/serverUrl';
import {useServices} from '../../../hooks/useServices';
import {useServerUrl} from '../../../hooks/useSignIn';
import {setServerUrl} from '../../../redux/session/slice';
import {useAppDispatch} from '../../../redux/store';

export function ServerAddressDialog({
  onClose,
}: {
  onClose: () => void;
}): ReactElement {
  const {t} = useTranslation();
  const {defaultServerUrl} = useServices();
  const dispatch = useAppDispatch();
  const [text, setText] = useState(useServerUrl() ?? '');
  const [isInvalid, setIsInvalid] = useState(false);

  function saveAddress() {
    const serverUrl = parseServerUrl(text, defaultServerUrl);
    setIsInvalid(serverUrl === null);
    if (serverUrl !== null) {
      dispatch(setServerUrl(serverUrl));
      onClose();
    }
  }

  return (
    <AlertDialog
      title={t('auth.serverMissing')}
      confirmLabel={t('common.save')}
      onConfirm={saveAddress}
      onCancel={onClose}>
      <TextInputField
        label={t('auth.server')}
        hint={t('auth.serverHint')}
        error={isInvalid ? t('auth.serverInvalid') : undefined}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        maxLength={MAX_LENGTHS.shortText}
        value={text}
        onChangeText={setText}
        onSubmitEditing={saveAddress}
      />
    </AlertDialog>
  );
}
