import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {AssetContext, PointContext} from '../../database/tree';
import {pickChangedFields} from '../../domain/fieldChanges';
import {getDefaultPointFields} from '../../domain/pointDefaults';
import {getPointFields, getPointValues} from '../../domain/pointValues';
import {useSession} from '../../hooks/useSession';
import {joinParts} from '../../i18n/format';
import type {RootScreenProps} from '../../navigation/types';
import {createPoint, updatePoint} from '../../operations/editPoints';
import {FormScreen} from '../shared/form/FormScreen';
import {RoleScreen} from '../shared/RoleScreen';
import {
  AssetContextScreen,
  PointContextScreen,
} from './components/ContextScreens';
import {PointFormFields} from './components/PointFormFields';
import {TechniqueField} from './components/TechniqueField';
import {validatePoint} from './validation';

function NewPointForm({asset, site}: AssetContext) {
  const {t} = useTranslation();
  const session = useSession();
  const technique = asset.assetType === 'rotating' ? 'vibration' : 'visual';
  return (
    <FormScreen
      title={t('assets.newPoint')}
      subtitle={asset.name}
      initialValues={getPointValues({
        ...getDefaultPointFields(site, technique),
        name: '',
        axis: 'H',
      })}
      validate={values => validatePoint(t, values)}
      onSubmit={values =>
        createPoint(session, site, asset, getPointFields(values))
      }>
      <PointFormFields
        asset={asset}
        techniqueField={<TechniqueField site={site} />}
      />
    </FormScreen>
  );
}

function EditPointForm({point, asset}: PointContext) {
  const {t} = useTranslation();
  const session = useSession();
  const [initialValues] = useState(() => getPointValues(point));
  return (
    <FormScreen
      title={t('assets.editPoint')}
      subtitle={joinParts([
        asset.name,
        t(`common.technique.${point.technique}`),
      ])}
      initialValues={initialValues}
      validate={values => validatePoint(t, values)}
      onSubmit={values =>
        updatePoint(
          session,
          point.id,
          pickChangedFields(
            getPointFields(initialValues),
            getPointFields(values),
          ),
        )
      }>
      <PointFormFields asset={asset} />
    </FormScreen>
  );
}

export function PointFormScreen({
  route: {params},
}: RootScreenProps<'PointForm'>): ReactElement {
  return (
    <RoleScreen permission="editTree">
      {'pointId' in params ? (
        <PointContextScreen id={params.pointId}>
          {context => <EditPointForm {...context} />}
        </PointContextScreen>
      ) : (
        <AssetContextScreen id={params.assetId}>
          {context => <NewPointForm {...context} />}
        </AssetContextScreen>
      )}
    </RoleScreen>
  );
}
