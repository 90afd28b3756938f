import Download from 'lucide-react-native/icons/download';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Table from 'lucide-react-native/icons/table';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  Button,
  EmptyPlaceholder,
  ListGroup,
  ListRow,
} from '../../../components/ui';
import {useServices} from '../../../hooks/useServices';
import {useSession} from '../../../hooks/useSession';
import {useFormat} from '../../../i18n/format';
import {useOperation} from '../../shared/useOperation';

const STEPS = [
  {key: 'fill', icon: Table},
  {key: 'preview', icon: ListChecks},
  {key: 'safe', icon: ShieldCheck},
] as const;

export function ImportGuide({isOnline}: {isOnline: boolean}): ReactElement {
  const {t} = useTranslation();
  const {language} = useFormat();
  const {api} = useSession();
  const {shareSheet} = useServices();
  const {run, isRunning} = useOperation();

  async function shareTemplate() {
    await shareSheet.shareFile({
      name: t('transfer.template.fileName'),
      mimeType: 'text/csv',
      bytes: await api.downloadRegisterTemplate(language),
    });
  }

  return (
    <>
      <View>
        <EmptyPlaceholder
          icon={FileSpreadsheet}
          title={t('transfer.import.intro')}
          message={t('transfer.import.limits')}
        />
      </View>
      <ListGroup>
        {STEPS.map(({key, icon}) => (
          <ListRow
            key={key}
            icon={icon}
            title={t(`transfer.import.steps.${key}`)}
            subtitle={t(`transfer.import.steps.${key}Hint`)}
          />
        ))}
      </ListGroup>
      <Button
        variant="tinted"
        icon={Download}
        label={t('transfer.import.template')}
        isBusy={isRunning}
        disabled={!isOnline}
        onPress={() => run(shareTemplate)}
      />
    </>
  );
}
