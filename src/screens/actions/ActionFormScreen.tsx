import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppBar, ScreenLayout} from '../../components/ui';
import {
  getActionOrigin,
  type ActionOriginIds,
} from '../../database/actionOrigin';
import {useSessionLoad} from '../../hooks/useLiveQuery';
import type {RootScreenProps} from '../../navigation/types';
import type {Session} from '../../sync/session';
import {AsyncContent} from '../shared/AsyncContent';
import {SiteScreen} from '../shared/SiteScreen';
import {ActionRecordScreen} from './components/ActionRecordScreen';
import {EditActionForm} from './form/EditActionForm';
import {RaiseActionForm} from './form/RaiseActionForm';

/** Reads once, so that a reading that arrives later does not replace the attached one. */
function loadOrigin({database}: Session, ids: ActionOriginIds) {
  return database.read(connection => getActionOrigin(connection, ids));
}

function RaiseActionScreen({route, navigation}: RootScreenProps<'ActionForm'>) {
  const {t} = useTranslation();
  const result = useSessionLoad(loadOrigin, route.params);
  const origin = result.data;
  const header = (
    <AppBar title={t('actions.form.newTitle')} onClose={navigation.goBack} />
  );
  if (!origin) {
    return (
      <ScreenLayout header={header}>
        <AsyncContent result={result}>{() => null}</AsyncContent>
      </ScreenLayout>
    );
  }
  return (
    <SiteScreen header={header}>
      {site => (
        <RaiseActionForm
          siteId={origin.asset?.siteId ?? site.id}
          origin={origin}
          onOpenAction={params => navigation.replace('ActionDetail', params)}
        />
      )}
    </SiteScreen>
  );
}

export function ActionFormScreen(
  props: RootScreenProps<'ActionForm'>,
): ReactElement {
  const {actionId} = props.route.params;
  return actionId ? (
    <ActionRecordScreen actionId={actionId}>
      {({action}) => <EditActionForm action={action} />}
    </ActionRecordScreen>
  ) : (
    <RaiseActionScreen {...props} />
  );
}
