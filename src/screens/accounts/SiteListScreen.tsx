import {useNavigation} from '@react-navigation/native';
import Factory from 'lucide-react-native/icons/factory';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AppBar,
  Badge,
  FloatingActionButton,
  ListGroup,
  ListRow,
  ScreenLayout,
} from '../../components/ui';
import {listMembers} from '../../database/sites';
import type {Site} from '../../domain/records';
import {useLiveQuery} from '../../hooks/useLiveQuery';
import {useSiteSelection} from '../../hooks/useSite';
import {RoleScreen} from '../shared/RoleScreen';
import {SiteScreen} from '../shared/SiteScreen';

function SiteList() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {sites} = useSiteSelection();
  const {data: members = []} = useLiveQuery(listMembers);
  const title = t('accounts.sites.title');
  const currentLabel = t('accounts.sites.current');
  const header = <AppBar title={title} onBack={navigation.goBack} />;

  function describeSite(site: Site) {
    if (site.syncState !== 'synced') {
      return t(`common.syncState.${site.syncState}`);
    }
    const count = members.filter(
      member => member.isActive && member.siteIds.includes(site.id),
    ).length;
    return count > 0 ? t('accounts.sites.userCount', {count}) : null;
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
                subtitle={describeSite(site)}
                trailing={
                  site.id === selectedSite.id && (
                    <Badge tone="brand" label={currentLabel} />
                  )
                }
                trailingLabel={
                  site.id === selectedSite.id ? currentLabel : undefined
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

export function SiteListScreen(): ReactElement {
  return (
    <RoleScreen permission="manageSites">
      <SiteList />
    </RoleScreen>
  );
}
