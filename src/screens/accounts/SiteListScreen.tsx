import Factory from 'lucide-react-native/icons/factory';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AppBar,
  Badge,
  FloatingActionButton,
  ListGroup,
  ListRow,
  Row,
  ScreenLayout,
} from '../../components/ui';
import {listMembers} from '../../database/sites';
import {useLiveQuery} from '../../hooks/useLiveQuery';
import {usePermission} from '../../hooks/useSession';
import {useSiteSelection} from '../../hooks/useSite';
import type {RootScreenProps} from '../../navigation/types';
import {SiteScreen} from '../shared/SiteScreen';
import {SyncStateLabel} from '../sync/components/SyncStateLabel';
import {AdminOnlyScreen} from './components/AdminOnlyScreen';

export function SiteListScreen({
  navigation,
}: RootScreenProps<'Sites'>): ReactElement {
  const {t} = useTranslation();
  const canManage = usePermission('manageSites');
  const {sites} = useSiteSelection();
  const {data: members = []} = useLiveQuery(listMembers);
  const title = t('accounts.sites.title');
  const header = <AppBar title={title} onBack={navigation.goBack} />;

  function describeMembers(siteId: string) {
    const count = members.filter(
      member => member.isActive && member.siteIds.includes(siteId),
    ).length;
    return count > 0 ? t('accounts.sites.userCount', {count}) : null;
  }

  if (!canManage) {
    return <AdminOnlyScreen title={title} />;
  }
  return (
    <SiteScreen header={header}>
      {selectedSite => (
        <ScreenLayout
          header={header}
          floatingButton={
            <FloatingActionButton
              label={t('accounts.sites.new')}
              onPress={() => navigation.navigate('SiteForm', {})}
            />
          }>
          <ListGroup>
            {sites.map(site => (
              <ListRow
                key={site.id}
                icon={Factory}
                title={site.name}
                subtitle={describeMembers(site.id)}
                trailing={
                  <Row gap="sm" wrap>
                    <SyncStateLabel syncState={site.syncState} />
                    {site.id === selectedSite.id && (
                      <Badge tone="brand" label={t('accounts.sites.current')} />
                    )}
                  </Row>
                }
                trailingLabel={
                  site.id === selectedSite.id
                    ? t('accounts.sites.current')
                    : undefined
                }
                hasChevron
                onPress={() =>
                  navigation.navigate('SiteForm', {siteId: site.id})
                }
              />
            ))}
          </ListGroup>
        </ScreenLayout>
      )}
    </SiteScreen>
  );
}
