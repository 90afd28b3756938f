import {useNavigation} from '@react-navigation/native';
import Factory from 'lucide-react-native/icons/factory';
import FileDown from 'lucide-react-native/icons/file-down';
import FileText from 'lucide-react-native/icons/file-text';
import FileUp from 'lucide-react-native/icons/file-up';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Users from 'lucide-react-native/icons/users';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ListGroup,
  ListRow,
  SectionHeader,
  type LucideIcon,
} from '../../../components/ui';
import {usePermission} from '../../../hooks/useSession';

interface LinkRowProps {
  name: 'sync' | 'export' | 'report' | 'import' | 'users' | 'sites';
  icon: LucideIcon;
  onPress: () => void;
}

function LinkRow({name, ...props}: LinkRowProps) {
  const {t} = useTranslation();
  return (
    <ListRow
      hasChevron
      title={t(`settings.links.${name}`)}
      subtitle={t(`settings.links.${name}Hint`)}
      {...props}
    />
  );
}

export function DataSection(): ReactElement {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  return (
    <>
      <SectionHeader title={t('settings.data')} />
      <ListGroup>
        <LinkRow
          name="sync"
          icon={RefreshCw}
          onPress={() => navigate('Sync')}
        />
        <LinkRow
          name="report"
          icon={FileText}
          onPress={() => navigate('Report')}
        />
        <LinkRow
          name="export"
          icon={FileDown}
          onPress={() => navigate('Export', {})}
        />
        {usePermission('importRegister') && (
          <LinkRow
            name="import"
            icon={FileUp}
            onPress={() => navigate('ImportRegister')}
          />
        )}
      </ListGroup>
    </>
  );
}

export function AdministrationSection(): ReactElement | null {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const canManageUsers = usePermission('manageUsers');
  const canManageSites = usePermission('manageSites');
  if (!canManageUsers || !canManageSites) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('settings.administration')} />
      <ListGroup>
        <LinkRow name="users" icon={Users} onPress={() => navigate('Users')} />
        <LinkRow
          name="sites"
          icon={Factory}
          onPress={() => navigate('Sites')}
        />
      </ListGroup>
    </>
  );
}
