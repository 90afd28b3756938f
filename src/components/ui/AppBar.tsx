import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {SIZES} from '../../theme';
import {AppText} from './AppText';
import {IconButton} from './IconButton';
import {Column, Row} from './Stack';

interface Props {
  title: string;
  subtitle?: string;
  /** A pushed screen has `onBack`, a form or a capture `onClose`, and a tab neither. */
  onBack?: () => void;
  onClose?: () => void;
  /** Icon buttons at the trailing edge. */
  children?: ReactNode;
}

export function AppBar({
  title,
  subtitle,
  onBack,
  onClose,
  children,
}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <Row style={styles.bar}>
      {onBack && (
        <IconButton
          icon={ChevronLeft}
          label={t('common.back')}
          onPress={onBack}
        />
      )}
      {onClose && (
        <IconButton icon={X} label={t('common.close')} onPress={onClose} />
      )}
      <Column gap="none" grow>
        <AppText
          role="heading"
          variant={onBack || onClose ? 'section' : 'pageTitle'}
          numberOfLines={2}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="secondary" numberOfLines={2}>
            {subtitle}
          </AppText>
        ) : null}
      </Column>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({bar: {minHeight: SIZES.touchTarget}});
