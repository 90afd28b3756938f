import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/ui';
import type {PointContext} from '../../database/tree';
import {pickChangedFields} from '../../domain/fieldChanges';
import {pickLimits} from '../../domain/limits';
import {formatPath} from '../../domain/treeEditing';
import {useSession} from '../../hooks/useSession';
import type {RootScreenProps} from '../../navigation/types';
import {updatePoint} from '../../operations/editPoints';
import {PointContextScreen} from '../assets/components/ContextScreens';
import {LimitFields} from '../assets/components/LimitFields';
import {validateLimits} from '../assets/validation';
import {FormScreen} from '../shared/form/FormScreen';
import {RoleScreen} from '../shared/RoleScreen';

function PointLimitsForm({point, asset}: PointContext) {
  const {t} = useTranslation();
  const session = useSession();
  const [initialLimits] = useState(() => pickLimits(point, point.technique));
  return (
    <FormScreen
      title={t('settings.pointLimits')}
      subtitle={formatPath([asset.name, point.name])}
      initialValues={initialLimits}
      validate={limits => validateLimits(t, limits, point.technique)}
      onSubmit={limits =>
        updatePoint(session, point.id, pickChangedFields(initialLimits, limits))
      }>
      <LimitFields point={point} />
      <AppText variant="secondary">{t('settings.pointLimitsHint')}</AppText>
    </FormScreen>
  );
}

export function PointLimitsScreen({
  route,
}: RootScreenProps<'PointLimits'>): ReactElement {
  return (
    <RoleScreen permission="setLimits">
      <PointContextScreen id={route.params.pointId}>
        {context => <PointLimitsForm {...context} />}
      </PointContextScreen>
    </RoleScreen>
  );
}
