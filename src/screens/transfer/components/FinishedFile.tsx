import CircleCheck from 'lucide-react-native/icons/circle-check';
import SearchX from 'lucide-react-native/icons/search-x';
import Share2 from 'lucide-react-native/icons/share-2';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Job} from '../../../api/jobApi';
import {
  Button,
  Column,
  EmptyPlaceholder,
  ListGroup,
  ListRow,
  ScreenLayout,
  type LucideIcon,
} from '../../../components/ui';
import type {Schemas} from '../../../domain/records';
import {useServices} from '../../../hooks/useServices';
import {useSession} from '../../../hooks/useSession';
import {joinParts, useFormat} from '../../../i18n/format';
import {useOperation} from '../../shared/useOperation';

const KILOBYTE = 1000;
const MEGABYTE = 1_000_000;

interface Props {
  header: ReactNode;
  icon: LucideIcon;
  job: Job;
  file: Schemas['JobFile'];
  onChangeOptions: () => void;
}

export function FinishedFile({
  header,
  icon,
  job,
  file,
  onChangeOptions,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {formatNumber} = useFormat();
  const {api} = useSession();
  const {shareSheet} = useServices();
  const {run, isRunning} = useOperation();
  const {name, mimeType, sizeBytes, itemCount: count} = file;

  if (count === 0) {
    return (
      <ScreenLayout header={header}>
        <EmptyPlaceholder
          icon={SearchX}
          tone="neutral"
          title={t('transfer.file.empty')}
          message={t('transfer.file.emptyHint')}
          action={{label: t('transfer.file.change'), onPress: onChangeOptions}}
        />
      </ScreenLayout>
    );
  }

  async function shareFile() {
    const bytes = await api.downloadJobFile(job.id);
    await shareSheet.shareFile({name, mimeType, bytes});
  }

  const description = joinParts([
    t(
      job.kind === 'report'
        ? 'transfer.file.pageCount'
        : 'transfer.file.rowCount',
      {count},
    ),
    sizeBytes < MEGABYTE
      ? t('transfer.file.kilobytes', {value: Math.ceil(sizeBytes / KILOBYTE)})
      : t('transfer.file.megabytes', {
          value: formatNumber(sizeBytes / MEGABYTE, 1),
        }),
  ]);
  return (
    <ScreenLayout
      header={header}
      footer={
        <>
          <Button
            variant="secondary"
            label={t('transfer.file.change')}
            onPress={onChangeOptions}
          />
          <Button
            grow
            icon={Share2}
            label={t('transfer.file.share')}
            isBusy={isRunning}
            onPress={() => run(shareFile)}
          />
        </>
      }>
      <Column style={styles.content}>
        <View>
          <EmptyPlaceholder
            icon={CircleCheck}
            tone="ok"
            title={t('transfer.file.ready')}
          />
        </View>
        <ListGroup>
          <ListRow icon={icon} title={name} subtitle={description} />
        </ListGroup>
      </Column>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, justifyContent: 'center'},
});
