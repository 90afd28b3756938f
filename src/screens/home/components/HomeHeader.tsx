import {useNavigation} from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Factory from 'lucide-react-native/icons/factory';
import LogOut from 'lucide-react-native/icons/log-out';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Search from 'lucide-react-native/icons/search';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  AppText,
  Icon,
  IconButton,
  OptionSheet,
  OverflowMenu,
  Row,
  Touchable,
  useConfirmation,
} from '../../../components/ui';
import {getQueueSummary} from '../../../database/syncQueue';
import {useSession, useUser} from '../../../hooks/useSession';
import {useSignOut} from '../../../hooks/useSignIn';
import {useSiteSelection} from '../../../hooks/useSite';
import {selectSite} from '../../../redux/session/slice';
import {useAppDispatch} from '../../../redux/store';
import {useOperation} from '../../shared/useOperation';
import {SyncBadge} from '../../sync/components/SyncBadge';

export function HomeHeader(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const {database, syncLoop} = useSession();
  const user = useUser();
  const {site, sites} = useSiteSelection();
  const requestConfirmation = useConfirmation();
  const signOut = useSignOut();
  const {run} = useOperation();
  const [isChoosingSite, setIsChoosingSite] = useState(false);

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

  const siteName = site?.name ?? t('common.appName');
  return (
    <Row gap="sm">
      <Touchable
        label={`${t('home.chooseSite')}, ${siteName}`}
        onPress={() => setIsChoosingSite(true)}
        style={styles.site}>
        <Row gap="xs">
          <AppText variant="heading" numberOfLines={1} style={styles.siteName}>
            {siteName}
          </AppText>
          <Icon icon={ChevronDown} />
        </Row>
        <SyncBadge />
      </Touchable>
      <IconButton
        icon={Search}
        label={t('common.search')}
        onPress={() => navigation.navigate('Tabs', {screen: 'Tree'})}
      />
      <OverflowMenu
        title={user.displayName}
        items={[
          {
            label: t('sync.syncNow'),
            icon: RefreshCw,
            onPress: syncLoop.requestSync,
          },
          {
            label: t('auth.signOut'),
            icon: LogOut,
            onPress: () => run(confirmSignOut),
          },
        ]}
      />
      {isChoosingSite && (
        <OptionSheet
          title={t('home.chooseSite')}
          options={sites.map(({id, name}) => ({
            value: id,
            label: name,
            icon: Factory,
          }))}
          value={site?.id ?? null}
          onChange={siteId => dispatch(selectSite(siteId))}
          onClose={() => setIsChoosingSite(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  site: {flex: 1, justifyContent: 'center'},
  siteName: {flexShrink: 1},
});
