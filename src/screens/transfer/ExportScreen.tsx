import {useNavigation} from '@react-navigation/native';
import Activity from 'lucide-react-native/icons/activity';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Network from 'lucide-react-native/icons/network';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AppBar,
  ListGroup,
  ListRow,
  SegmentedControl,
  Surface,
  type LucideIcon,
} from '../../components/ui';
import type {Schemas} from '../../domain/records';
import {useLiveQuery} from '../../hooks/useLiveQuery';
import {useSession} from '../../hooks/useSession';
import type {RootScreenProps} from '../../navigation/types';
import {RecordScreen} from '../shared/RecordScreen';
import {SiteScreen} from '../shared/SiteScreen';
import {FileJobScreen} from './components/FileJobScreen';
import {PeriodFields} from './components/PeriodFields';
import {
  listExportScopes,
  type ExportScope,
  type ScopeIds,
} from './exportScopes';
import {usePeriodRequest} from './usePeriodRequest';

type Content = Schemas['ExportContent'];

const CONTENTS: {content: Content; icon: LucideIcon}[] = [
  {content: 'readings', icon: Activity},
  {content: 'actions', icon: ClipboardCheck},
  {content: 'register', icon: Network},
];

function ExportForm({scopes}: {scopes: ExportScope[]}) {
  const {t} = useTranslation();
  const {api} = useSession();
  const [content, setContent] = useState<Content>('readings');
  const [scopeIndex, setScopeIndex] = useState(0);
  const {period, setPeriod, request} = usePeriodRequest('quarter');
  const {name, siteId, assetId, pointId} = scopes[scopeIndex];
  return (
    <FileJobScreen
      title={t('transfer.export.title')}
      subtitle={name}
      icon={FileSpreadsheet}
      submitLabel={t('transfer.export.create')}
      progressTitle={t('transfer.export.creating')}
      startJob={() =>
        api.startExport(siteId, {...request, content, assetId, pointId})
      }>
      <ListGroup>
        {CONTENTS.map(option => (
          <ListRow
            key={option.content}
            icon={option.icon}
            title={t(`transfer.export.content.${option.content}`)}
            subtitle={t(`transfer.export.contentHint.${option.content}`)}
            isSelected={option.content === content}
            onPress={() => setContent(option.content)}
          />
        ))}
      </ListGroup>
      {scopes.length > 1 && (
        <Surface title={t('transfer.export.scope')}>
          <SegmentedControl
            label={t('transfer.export.scope')}
            options={scopes.map(({level}, index) => ({
              value: index,
              label: t(`transfer.export.scopes.${level}`),
            }))}
            value={scopeIndex}
            onChange={setScopeIndex}
          />
        </Surface>
      )}
      {content !== 'register' && (
        <PeriodFields
          presets={['month', 'quarter', 'year', 'all']}
          period={period}
          onChange={setPeriod}
        />
      )}
    </FileJobScreen>
  );
}

function ExportScopeLoader({ids}: {ids: ScopeIds}) {
  const {t} = useTranslation();
  return (
    <RecordScreen
      result={useLiveQuery(listExportScopes, ids)}
      missingTitle={t('transfer.export.missing')}
      missingMessage={t('transfer.export.missingHint')}>
      {scopes => <ExportForm scopes={scopes} />}
    </RecordScreen>
  );
}

export function ExportScreen({route}: RootScreenProps<'Export'>): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <SiteScreen
      header={
        <AppBar title={t('transfer.export.title')} onBack={navigation.goBack} />
      }>
      {site => <ExportScopeLoader ids={{siteId: site.id, ...route.params}} />}
    </SiteScreen>
  );
}
