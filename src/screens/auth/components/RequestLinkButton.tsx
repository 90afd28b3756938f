import Send from 'lucide-react-native/icons/send';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, TextButton} from '../../../components/ui';
import {isEmailAddress} from '../../../domain/accounts';
import {useLanguage} from '../../../hooks/useLanguage';
import {useServices} from '../../../hooks/useServices';
import {useOperation} from '../../shared/useOperation';
import type {ServerPrompt} from '../useServerPrompt';

interface Props {
  label: string;
  email: string;
  serverPrompt: ServerPrompt;
  onSent: () => void;
}

export function RequestLinkButton({
  label,
  email,
  serverPrompt: {serverUrl, openDialog},
  onSent,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {createApi, tokenStore} = useServices();
  const language = useLanguage();
  const {run, isRunning} = useOperation();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function requestLink() {
    setErrorMessage(null);
    if (!isEmailAddress(email)) {
      setErrorMessage(t('auth.emailNeeded'));
    } else if (serverUrl === null) {
      openDialog();
    } else {
      const api = createApi({serverUrl, tokenStore});
      run(
        () => api.requestMagicLink({email, language}).then(onSent),
        setErrorMessage,
      );
    }
  }

  return (
    <>
      {errorMessage && (
        <Banner
          tone="alarm"
          title={t('auth.linkFailed')}
          message={errorMessage}
        />
      )}
      <TextButton
        icon={Send}
        label={label}
        disabled={isRunning}
        onPress={requestLink}
      />
    </>
  );
}
