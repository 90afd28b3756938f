import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {SPACING, type Tone} from '../../theme';
import {AppText} from './AppText';
import {Button} from './Button';
import {IconTile, type LucideIcon} from './Icon';
import {Column} from './Stack';

interface Props {
  icon: LucideIcon;
  title: string;
  message?: string;
  tone?: Tone;
  action?: {label: string; icon?: LucideIcon; onPress: () => void};
}

export function EmptyPlaceholder({
  icon,
  title,
  message,
  tone,
  action,
}: Props): ReactElement {
  return (
    <Column gap="lg" style={styles.placeholder}>
      <IconTile icon={icon} tone={tone} size={64} />
      <Column gap="xs" style={styles.text}>
        <AppText variant="section" role="heading" align="center">
          {title}
        </AppText>
        {message ? (
          <AppText color="textSecondary" align="center">
            {message}
          </AppText>
        ) : null}
      </Column>
      {action && <Button {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xxl,
  },
  text: {maxWidth: 320},
});
