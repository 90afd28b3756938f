import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppBar, ListGroup} from '../../components/ui';
import {getSiteTree} from '../../database/tree';
import {hasLimits} from '../../domain/limits';
import {getDefaultLimits} from '../../domain/pointDefaults';
import type {Site, Technique} from '../../domain/records';
import {STORED_UNITS} from '../../domain/units';
import {useLiveQuery} from '../../hooks/useLiveQuery';
import {useSession} from '../../hooks/useSession';
import {joinParts} from '../../i18n/format';
import type {RootScreenProps} from '../../navigation/types';
import {saveAlarmDefault} from '../../operations/editSiteSettings';
import {FormSwitchRow} from '../assets/components/FormSwitchRow';
import {LimitFields} from '../assets/components/LimitFields';
import {validateLimits} from '../assets/validation';
import {FormScreen} from '../shared/form/FormScreen';
import {RoleScreen} from '../shared/RoleScreen';
import {SiteScreen} from '../shared/SiteScreen';

interface Props {
  site: Site;
  technique: Technique;
}

function AlarmDefaultForm({site, technique}: Props) {
  const {t} = useTranslation();
  const session = useSession();
  const treePoints = useLiveQuery(getSiteTree, site.id).data?.points ?? [];
  const unsetPointIds = treePoints
    .filter(({point}) => point.technique === technique && !hasLimits(point))
    .map(({point}) => point.id);
  return (
    <FormScreen
      title={t('settings.defaultLimits')}
      subtitle={joinParts([site.name, t(`common.technique.${technique}`)])}
      initialValues={{
        ...getDefaultLimits(site, technique),
        appliesToPoints: false,
      }}
      validate={values => validateLimits(t, values, technique)}
      onSubmit={values =>
        saveAlarmDefault(
          session,
          site.id,
          {technique, warn: values.warn, alarm: values.alarm},
          values.appliesToPoints && hasLimits(values) ? unsetPointIds : [],
        )
      }>
      <LimitFields
        point={{technique, unit: STORED_UNITS[technique]}}
        hasLowLimits={false}
      />
      {unsetPointIds.length > 0 && (
        <ListGroup>
          <FormSwitchRow
            name="appliesToPoints"
            title={t('settings.applyToPoints', {count: unsetPointIds.length})}
            subtitle={t('settings.applyToPointsHint')}
          />
        </ListGroup>
      )}
    </FormScreen>
  );
}

export function AlarmDefaultScreen({
  route,
  navigation,
}: RootScreenProps<'AlarmDefault'>): ReactElement {
  return (
    <RoleScreen permission="setLimits">
      <SiteScreen header={<AppBar title="" onBack={navigation.goBack} />}>
        {site => (
          <AlarmDefaultForm site={site} technique={route.params.technique} />
        )}
      </SiteScreen>
    </RoleScreen>
  );
}
