import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Surface} from '../../components/ui';
import {findRoute} from '../../database/routes';
import {getSiteTree} from '../../database/tree';
import {MAX_LENGTHS} from '../../domain/fieldLimits';
import type {Route} from '../../domain/records';
import {INTERVAL_DAYS_RANGE} from '../../domain/routes';
import {createPlainUnit} from '../../domain/units';
import {useSessionLoad} from '../../hooks/useLiveQuery';
import {useSession} from '../../hooks/useSession';
import type {RootScreenProps} from '../../navigation/types';
import {
  createRoute,
  updateRoute,
  type RouteInput,
} from '../../operations/routes';
import type {Session} from '../../sync/session';
import {FormTextField} from '../shared/form/fields';
import {FormScreen} from '../shared/form/FormScreen';
import {FormNumberField} from '../shared/form/NumberField';
import {RecordScreen} from '../shared/RecordScreen';
import {RoleScreen} from '../shared/RoleScreen';
import {RoutePointsField} from './editor/RoutePointsField';

const NEW_ROUTE: RouteInput = {name: '', intervalDays: 7, pointIds: []};

function loadFormData(
  {database}: Session,
  siteId: string,
  routeId: string | null,
) {
  return database.read(async connection => {
    const route = routeId ? await findRoute(connection, routeId) : null;
    return routeId && !route
      ? null
      : {route, tree: await getSiteTree(connection, siteId)};
  });
}

function getRouteInput({name, intervalDays, pointIds}: RouteInput): RouteInput {
  return {name: name.trim(), intervalDays, pointIds};
}

export function RouteFormScreen({
  route: {params},
}: RootScreenProps<'RouteForm'>): ReactElement {
  const {t} = useTranslation();
  const session = useSession();
  const {siteId, routeId = null} = params;
  const result = useSessionLoad(loadFormData, siteId, routeId);

  async function saveRoute(route: Route | null, values: RouteInput) {
    const input = getRouteInput(values);
    await (route
      ? updateRoute(session, route, input)
      : createRoute(session, siteId, input));
  }

  return (
    <RoleScreen permission="editRoutes">
      <RecordScreen
        result={result}
        missingTitle={t('routes.missing')}
        missingMessage={t('routes.missingHint')}>
        {({route, tree}) => (
          <FormScreen
            title={t(route ? 'routes.form.edit' : 'routes.form.create')}
            initialValues={getRouteInput(route ?? NEW_ROUTE)}
            onSubmit={values => saveRoute(route, values)}>
            <Surface>
              <FormTextField
                name="name"
                label={t('routes.form.name')}
                maxLength={MAX_LENGTHS.name}
              />
              <FormNumberField
                isInteger
                name="intervalDays"
                label={t('routes.form.interval')}
                hint={t('routes.form.intervalHint')}
                unit={createPlainUnit(t('routes.form.days'))}
                range={INTERVAL_DAYS_RANGE}
              />
            </Surface>
            <RoutePointsField tree={tree} />
          </FormScreen>
        )}
      </RecordScreen>
    </RoleScreen>
  );
}
