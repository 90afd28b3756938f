import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Surface, TECHNIQUE_ICONS} from '../../components/ui';
import {findNodePath} from '../../database/tree';
import {MAX_LENGTHS} from '../../domain/fieldLimits';
import type {Technique} from '../../domain/records';
import {useLiveQuery} from '../../hooks/useLiveQuery';
import {useSession} from '../../hooks/useSession';
import type {RootScreenProps} from '../../navigation/types';
import {
  createAdHocPoint,
  type AdHocPointInput,
} from '../../operations/createAdHocPoint';
import {
  FormSegmentedField,
  FormSelectField,
  FormTextField,
  useBoundField,
} from '../shared/form/fields';
import {FormScreen} from '../shared/form/FormScreen';
import {RecordScreen} from '../shared/RecordScreen';
import {getMeasurementRoute} from './useStartMeasurement';

const TECHNIQUES = Object.keys(TECHNIQUE_ICONS) as Technique[];
const AXES = ['H', 'V', 'A'] as const;
const INITIAL_VALUES: AdHocPointInput = {
  name: '',
  technique: 'vibration',
  axis: 'H',
  unit: '',
};

function AdHocPointFields() {
  const {t} = useTranslation();
  const technique = useBoundField<Technique>('technique').value;
  return (
    <Surface>
      <FormTextField
        name="name"
        label={t('entry.offRoute.name')}
        placeholder={t('entry.offRoute.namePlaceholder')}
        maxLength={MAX_LENGTHS.name}
      />
      <FormSelectField
        name="technique"
        label={t('entry.offRoute.technique')}
        icon={TECHNIQUE_ICONS[technique]}
        options={TECHNIQUES.map(value => ({
          value,
          label: t(`common.technique.${value}`),
          icon: TECHNIQUE_ICONS[value],
        }))}
      />
      {technique === 'vibration' && (
        <FormSegmentedField
          name="axis"
          label={t('entry.offRoute.axis')}
          options={AXES.map(value => ({
            value,
            label: t(`entry.offRoute.axisName.${value}`),
          }))}
        />
      )}
      {technique === 'process' && (
        <FormTextField
          name="unit"
          label={t('entry.offRoute.unit')}
          autoCapitalize="none"
          maxLength={MAX_LENGTHS.unit}
        />
      )}
    </Surface>
  );
}

export function AdHocPointScreen({
  route,
  navigation,
}: RootScreenProps<'AdHocPoint'>): ReactElement {
  const {t} = useTranslation();
  const session = useSession();
  const result = useLiveQuery(findNodePath, route.params.assetId);
  return (
    <RecordScreen
      result={result}
      missingTitle={t('entry.offRoute.assetMissing')}
      missingMessage={t('point.missingHint')}>
      {path => {
        const asset = path[path.length - 1];
        return (
          <FormScreen
            title={t('entry.offRoute.newPoint')}
            subtitle={asset.name}
            submitLabel={t('entry.offRoute.create')}
            initialValues={INITIAL_VALUES}
            onSubmit={values => createAdHocPoint(session, asset, values)}
            onSaved={point =>
              navigation.replace(getMeasurementRoute(point), {
                pointId: point.id,
              })
            }>
            <AdHocPointFields />
          </FormScreen>
        );
      }}
    </RecordScreen>
  );
}
