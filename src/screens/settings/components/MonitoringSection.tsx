import {useNavigation} from '@react-navigation/native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AppText,
  ListGroup,
  ListRow,
  SectionHeader,
  SwitchRow,
} from '../../../components/ui';
import {usePermission, useSession} from '../../../hooks/useSession';
import {useSiteSelection} from '../../../hooks/useSite';
import {setDiagnosticsEnabled} from '../../../operations/editSiteSettings';
import {useOperation} from '../../shared/useOperation';

/** The Alarms link and each site's diagnostics toggle. Technicians see neither. */
export function MonitoringSection(): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const session = useSession();
  const {sites} = useSiteSelection();
  const {run} = useOperation();
  const canSetLimits = usePermission('setLimits');
  const canToggleDiagnostics = usePermission('toggleDiagnostics');
  if (!canSetLimits || !canToggleDiagnostics) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('settings.monitoring')} />
      <ListGroup>
        <ListRow
          hasChevron
          icon={BellRing}
          title={t('settings.alarms')}
          subtitle={t('settings.alarmsHint')}
          onPress={() => navigation.navigate('Alarms')}
        />
        {sites.map(site => (
          <SwitchRow
            key={site.id}
            icon={Stethoscope}
            title={t('settings.diagnostics')}
            subtitle={site.name}
            value={site.diagnosticsEnabled}
            onChange={isEnabled =>
              run(() => setDiagnosticsEnabled(session, site.id, isEnabled))
            }
          />
        ))}
      </ListGroup>
      <AppText variant="secondary">{t('settings.diagnosticsHint')}</AppText>
    </>
  );
}
