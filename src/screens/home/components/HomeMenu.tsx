import {useNavigation} from '@react-navigation/native';
import LogOut from 'lucide-react-native/icons/log-out';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import RouteOff from 'lucide-react-native/icons/route-off';
import Settings from 'lucide-react-native/icons/settings';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {OverflowMenu, useConfirmation} from '../../../components/ui';
import {getQueueSummary} from '../../../database/syncQueue';
import {useSession, useUser} from '../../../hooks/useSession';
import {useSignOut} from '../../../hooks/useSignIn';
import {useOperation} from '../../shared/useOperation';

export function HomeMenu(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {database, syncLoop} = useSession();
  const user = useUser();
  const requestConfirmation = useConfirmation();
  const signOut = useSignOut();
  const {run} = useOperation();

  async function confirmSignOut() {
    const {waitingCount, failedCount} = await database.read(getQueueSummary);
    const count = waitingCount + failedCount;
    const isConfirmed = await requestConfirmation({
      title: t('auth.signOutTitle'),
      message:
        count > 0
          ? t('auth.signOutUnsynced', {count})
          : t('auth.signOutMessage'),
      confirmLabel: t('auth.signOut'),
    });
    if (isConfirmed) {
      await signOut();
    }
  }

  return (
    <OverflowMenu
      title={user.displayName}
      items={[
        {
          label: t('home.offRoute'),
          icon: RouteOff,
          onPress: () => navigation.navigate('OffRoute'),
        },
        {
          label: t('sync.syncNow'),
          icon: RefreshCw,
          onPress: syncLoop.requestSync,
        },
        {
          label: t('settings.title'),
          icon: Settings,
          onPress: () => navigation.navigate('Settings'),
        },
        {
          label: t('auth.signOut'),
          icon: LogOut,
          onPress: () => run(confirmSignOut),
        },
      ]}
    />
  );
}
