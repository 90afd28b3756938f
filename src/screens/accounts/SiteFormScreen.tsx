import Factory from 'lucide-react-native/icons/factory';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Surface} from '../../components/ui';
import type {Connection} from '../../database/database';
import {listSites} from '../../database/sites';
import {MAX_LENGTHS} from '../../domain/fieldLimits';
import {useLiveQuery} from '../../hooks/useLiveQuery';
import {useSession} from '../../hooks/useSession';
import type {RootScreenProps} from '../../navigation/types';
import {createSite, renameSite} from '../../operations/editSites';
import {selectSite} from '../../redux/session/slice';
import {useAppDispatch} from '../../redux/store';
import {FormTextField} from '../shared/form/fields';
import {FormScreen} from '../shared/form/FormScreen';
import {RecordScreen} from '../shared/RecordScreen';
import {RoleScreen} from '../shared/RoleScreen';

async function findSite(connection: Connection, siteId: string) {
  const entries = await listSites(connection);
  return entries?.find(({site}) => site.id === siteId)?.site ?? null;
}

function NameField({hint}: {hint: string}) {
  const {t} = useTranslation();
  return (
    <Surface>
      <FormTextField
        name="name"
        label={t('accounts.sites.name')}
        hint={hint}
        icon={Factory}
        maxLength={MAX_LENGTHS.name}
        autoCapitalize="words"
        autoFocus
      />
    </Surface>
  );
}

function NewSiteForm() {
  const {t} = useTranslation();
  const session = useSession();
  const dispatch = useAppDispatch();
  return (
    <FormScreen
      title={t('accounts.sites.new')}
      submitLabel={t('accounts.sites.create')}
      initialValues={{name: ''}}
      onSubmit={async ({name}) => {
        const site = await createSite(session, name);
        dispatch(selectSite(site.id));
      }}>
      <NameField hint={t('accounts.sites.newHint')} />
    </FormScreen>
  );
}

function RenameSiteForm({siteId}: {siteId: string}) {
  const {t} = useTranslation();
  const session = useSession();
  return (
    <RecordScreen
      result={useLiveQuery(findSite, siteId)}
      missingTitle={t('accounts.sites.missing')}
      missingMessage={t('accounts.sites.missingHint')}>
      {site => (
        <FormScreen
          title={t('accounts.sites.rename')}
          initialValues={{name: site.name}}
          onSubmit={({name}) => renameSite(session, site, name)}>
          <NameField hint={t('accounts.sites.renameHint')} />
        </FormScreen>
      )}
    </RecordScreen>
  );
}

export function SiteFormScreen({
  route,
}: RootScreenProps<'SiteForm'>): ReactElement {
  const {siteId} = route.params;
  return (
    <RoleScreen permission="manageSites">
      {siteId ? <RenameSiteForm siteId={siteId} /> : <NewSiteForm />}
    </RoleScreen>
  );
}
