import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  AppText,
  Column,
  IconTile,
  ProgressBar,
  type LucideIcon,
} from '../../../components/ui';
import {SPACING} from '../../../theme';

interface Props {
  icon: LucideIcon;
  title: string;
  hint?: string;
  /** From 0 to 1, or null while the job waits. */
  progress: number | null;
}

export function JobProgress({
  icon,
  title,
  hint,
  progress,
}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <Column gap="lg" style={styles.content}>
      <IconTile icon={icon} size={64} />
      <AppText variant="section" role="heading" align="center">
        {title}
      </AppText>
      <ProgressBar label={title} progress={progress ?? 0} />
      <AppText variant="secondary" align="center">
        {progress === null
          ? t('transfer.job.waiting')
          : t('transfer.job.percent', {value: Math.round(progress * 100)})}
      </AppText>
      {hint ? (
        <AppText color="textSecondary" align="center">
          {hint}
        </AppText>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xxl,
  },
});
