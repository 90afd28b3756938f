import Server from 'lucide-react-native/icons/server';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  AppText,
  Badge,
  Column,
  Logo,
  Row,
  ScreenLayout,
  TextButton,
} from '../../../components/ui';
import {SPACING} from '../../../theme';
import type {ServerPrompt} from '../useServerPrompt';
import {ServerAddressDialog} from './ServerAddressDialog';

interface Props {
  title: string;
  message: string;
  header?: ReactNode;
  /** Shows the server address at the bottom, where it can be changed. */
  serverPrompt?: ServerPrompt;
  children: ReactNode;
}

export function AuthLayout({
  title,
  message,
  header,
  serverPrompt,
  children,
}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <ScreenLayout header={header}>
      <Column gap="xs" style={[styles.brand, !header && styles.withoutHeader]}>
        <Logo />
        <AppText variant="pageTitle" role="heading" style={styles.title}>
          {title}
        </AppText>
        <AppText color="textSecondary">{message}</AppText>
      </Column>
      {children}
      {serverPrompt && (
        <Row wrap style={styles.footer}>
          <TextButton
            icon={Server}
            label={
              serverPrompt.serverUrl?.split('/')[2] ?? t('auth.serverMissing')
            }
            onPress={serverPrompt.openDialog}
          />
          <Badge tone="brand" label={t('common.earlyAccess')} />
        </Row>
      )}
      {serverPrompt?.isOpen && (
        <ServerAddressDialog onClose={serverPrompt.closeDialog} />
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  brand: {marginBottom: SPACING.md},
  withoutHeader: {marginTop: 64},
  title: {marginTop: SPACING.md},
  footer: {marginTop: 'auto', justifyContent: 'space-between'},
});
