import Activity from 'lucide-react-native/icons/activity';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  AppText,
  Button,
  Column,
  IconTile,
  ProgressBar,
  ScreenLayout,
} from '../../../components/ui';
import {SPACING} from '../../../theme';

interface Props {
  header: ReactNode;
  title: string;
  progress: number;
  /** Absent once the capture is being saved. */
  onCancel?: () => void;
}

export function CaptureProgress({
  header,
  title,
  progress,
  onCancel,
}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <ScreenLayout
      header={header}
      footer={
        <Button
          grow
          variant="secondary"
          label={t('common.cancel')}
          disabled={!onCancel}
          onPress={() => onCancel?.()}
        />
      }>
      <Column grow gap="lg" style={styles.content}>
        <IconTile icon={Activity} size={72} />
        <AppText variant="heading" align="center">
          {title}
        </AppText>
        <ProgressBar label={title} progress={progress} />
        <AppText color="textSecondary" align="center">
          {t('capture.holdStill')}
        </AppText>
      </Column>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xxl,
  },
});
