import {useNavigation} from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppBar, EmptyPlaceholder, ScreenLayout} from '../../components/ui';
import type {Permission} from '../../domain/roles';
import {usePermission} from '../../hooks/useSession';

interface Props {
  permission: Permission;
  children: ReactElement;
}

/** The denied state of a screen. A sync can change the user's role while it is open. */
export function RoleScreen({permission, children}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  if (usePermission(permission)) {
    return children;
  }
  return (
    <ScreenLayout header={<AppBar title="" onBack={navigation.goBack} />}>
      <EmptyPlaceholder
        icon={Lock}
        tone="neutral"
        title={t('settings.denied')}
        message={t('settings.deniedHint')}
      />
    </ScreenLayout>
  );
}
