import {useNavigation} from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Factory from 'lucide-react-native/icons/factory';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  EmptyPlaceholder,
  LoadingPlaceholder,
  ScreenLayout,
} from '../../components/ui';
import type {Site} from '../../domain/records';
import {useErrorMessage} from '../../hooks/useErrorMessage';
import {usePermission, useSession} from '../../hooks/useSession';
import {useSiteSelection} from '../../hooks/useSite';
import {useSyncStatus} from '../../hooks/useSyncStatus';

function FirstLoadPlaceholder() {
  const {t} = useTranslation();
  const getErrorMessage = useErrorMessage();
  const {syncLoop} = useSession();
  const {isOnline, isSyncing, error} = useSyncStatus();
  if (isOnline && (isSyncing || !error)) {
    return <LoadingPlaceholder />;
  }
  return (
    <EmptyPlaceholder
      icon={CloudOff}
      tone="neutral"
      title={t('sync.firstLoadFailed')}
      message={isOnline ? getErrorMessage(error) : t('sync.firstLoadOffline')}
      action={{label: t('common.retry'), onPress: syncLoop.requestSync}}
    />
  );
}

function NoSitePlaceholder() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const canCreateSite = usePermission('manageSites');
  const action = {
    label: t('home.createSite'),
    icon: Plus,
    onPress: () => navigation.navigate('SiteForm', {}),
  };
  return (
    <EmptyPlaceholder
      icon={Factory}
      title={t('home.noSite')}
      message={t(canCreateSite ? 'home.createSiteHint' : 'home.noSiteHint')}
      action={canCreateSite ? action : undefined}
    />
  );
}

export function SitePlaceholder({
  isLoading,
}: {
  isLoading: boolean;
}): ReactElement {
  return isLoading ? <FirstLoadPlaceholder /> : <NoSitePlaceholder />;
}

interface Props {
  /** Shown while there is no site to show. */
  header: ReactNode;
  children: (site: Site) => ReactElement;
}

/** The first-load and no-site states of a screen about the selected site. */
export function SiteScreen({header, children}: Props): ReactElement {
  const {site, isLoading} = useSiteSelection();
  if (site && !isLoading) {
    return children(site);
  }
  return (
    <ScreenLayout header={header}>
      <SitePlaceholder isLoading={isLoading} />
    </ScreenLayout>
  );
}
