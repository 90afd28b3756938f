import {useNavigation} from '@react-navigation/native';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppBar, EmptyPlaceholder, ScreenLayout} from '../../../components/ui';

/** Replaces an admin's screen when the user loses the role while it is open. */
export function AdminOnlyScreen({title}: {title: string}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <ScreenLayout header={<AppBar title={title} onBack={navigation.goBack} />}>
      <EmptyPlaceholder
        icon={ShieldOff}
        tone="neutral"
        title={t('accounts.adminOnly')}
        message={t('accounts.adminOnlyHint')}
      />
    </ScreenLayout>
  );
}
