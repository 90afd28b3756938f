import {useNavigation} from '@react-navigation/native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import FileText from 'lucide-react-native/icons/file-text';
import Languages from 'lucide-react-native/icons/languages';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppBar, ListGroup, ListRow, SectionHeader} from '../../components/ui';
import type {Site} from '../../domain/records';
import {useSession} from '../../hooks/useSession';
import {SiteScreen} from '../shared/SiteScreen';
import {FileJobScreen} from './components/FileJobScreen';
import {PeriodFields} from './components/PeriodFields';
import {usePeriodRequest} from './usePeriodRequest';

function ReportForm({site}: {site: Site}) {
  const {t} = useTranslation();
  const {api} = useSession();
  const {period, setPeriod, request} = usePeriodRequest('quarter');
  const {velocityUnit, temperatureUnit} = request;
  return (
    <FileJobScreen
      title={t('transfer.pdf.title')}
      subtitle={site.name}
      icon={FileText}
      submitLabel={t('transfer.report.create')}
      progressTitle={t('transfer.report.creating')}
      startJob={() => api.startReport(site.id, request)}>
      <PeriodFields
        presets={['week', 'month', 'quarter', 'year']}
        period={period}
        onChange={setPeriod}
      />
      <SectionHeader title={t('transfer.report.contents')} />
      <ListGroup>
        <ListRow
          icon={LayoutDashboard}
          title={t('transfer.report.summary')}
          subtitle={t('transfer.report.summaryHint')}
        />
        <ListRow
          icon={ChartLine}
          title={t('transfer.report.assets')}
          subtitle={t('transfer.report.assetsHint')}
        />
        <ListRow
          icon={Languages}
          title={t('transfer.report.preferences')}
          subtitle={t('transfer.report.preferencesHint', {
            velocityUnit,
            temperatureUnit,
          })}
        />
      </ListGroup>
    </FileJobScreen>
  );
}

export function ReportScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <SiteScreen
      header={
        <AppBar title={t('transfer.pdf.title')} onBack={navigation.goBack} />
      }>
      {site => <ReportForm site={site} />}
    </SiteScreen>
  );
}
