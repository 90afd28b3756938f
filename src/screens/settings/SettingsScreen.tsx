import Info from 'lucide-react-native/icons/info';
import KeyRound from 'lucide-react-native/icons/key-round';
import User from 'lucide-react-native/icons/user';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {version} from '../../../package.json';
import {
  AppBar,
  Badge,
  ListGroup,
  ListRow,
  ScreenLayout,
  SectionHeader,
} from '../../components/ui';
import {useUser} from '../../hooks/useSession';
import type {RootScreenProps} from '../../navigation/types';
import {AdministrationSection, DataSection} from './components/LinkSections';
import {MonitoringSection} from './components/MonitoringSection';
import {PreferenceSections} from './components/PreferenceSections';

export function SettingsScreen({
  navigation,
}: RootScreenProps<'Settings'>): ReactElement {
  const {t} = useTranslation();
  const user = useUser();
  return (
    <ScreenLayout
      header={
        <AppBar title={t('settings.title')} onBack={navigation.goBack} />
      }>
      <ListGroup>
        <ListRow
          icon={User}
          title={user.displayName}
          subtitle={user.email}
          trailing={<Badge label={t(`common.role.${user.role}`)} />}
        />
        <ListRow
          hasChevron
          icon={KeyRound}
          title={t('settings.changePassword')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
      </ListGroup>
      <MonitoringSection />
      <PreferenceSections />
      <DataSection />
      <AdministrationSection />
      <SectionHeader title={t('settings.about')} />
      <ListGroup>
        <ListRow
          icon={Info}
          title={t('common.appName')}
          subtitle={t('settings.version', {version})}
          trailing={<Badge tone="brand" label={t('common.earlyAccess')} />}
        />
      </ListGroup>
    </ScreenLayout>
  );
}
