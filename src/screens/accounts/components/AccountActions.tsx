import Send from 'lucide-react-native/icons/send';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ApiError} from '../../../api/ApiError';
import {
  ListGroup,
  ListRow,
  SectionHeader,
  useConfirmation,
  useSnackbar,
} from '../../../components/ui';
import {getAccountStatus, type ManagedUser} from '../../../domain/accounts';
import {useLanguage} from '../../../hooks/useLanguage';
import {useSession} from '../../../hooks/useSession';
import {updateUser} from '../../../operations/editUsers';
import {useOperation} from '../../shared/useOperation';

interface Props {
  user: ManagedUser;
  onChanged: (user: ManagedUser) => void;
}

/** Commands that take effect at once, without the form's Save button. */
export function AccountActions({user, onChanged}: Props): ReactElement {
  const {t} = useTranslation();
  const session = useSession();
  const language = useLanguage();
  const showSnackbar = useSnackbar();
  const requestConfirmation = useConfirmation();
  const {run, isRunning} = useOperation();
  const name = user.displayName;

  async function resendInvitation() {
    await session.api.resendInvitation(user.id, language);
    showSnackbar(t('accounts.invite.sent', {email: user.email}));
  }

  async function setActive(isActive: boolean) {
    try {
      await updateUser(session, user, {isActive});
    } catch (error) {
      if (error instanceof ApiError && error.code === 'last_admin') {
        return showSnackbar(t('accounts.user.lastAdmin'));
      }
      throw error;
    }
    showSnackbar(
      t(isActive ? 'accounts.user.reactivated' : 'accounts.user.deactivated', {
        name,
      }),
    );
    onChanged({...user, isActive});
  }

  async function confirmDeactivation() {
    const isConfirmed = await requestConfirmation({
      title: t('accounts.user.deactivateTitle', {name}),
      message: t('accounts.user.deactivateMessage'),
      confirmLabel: t('accounts.user.deactivate'),
      isDestructive: true,
    });
    if (isConfirmed) {
      run(() => setActive(false));
    }
  }

  return (
    <>
      <SectionHeader title={t('accounts.user.account')} />
      <ListGroup>
        {getAccountStatus(user) === 'invited' && (
          <ListRow
            icon={Send}
            title={t('accounts.invite.resend')}
            subtitle={t('accounts.invite.resendHint')}
            disabled={isRunning}
            onPress={() => run(resendInvitation)}
          />
        )}
        {user.isActive ? (
          <ListRow
            icon={UserX}
            iconTone="alarm"
            titleColor="alarm"
            title={t('accounts.user.deactivate')}
            subtitle={t('accounts.user.deactivateHint')}
            disabled={isRunning}
            onPress={confirmDeactivation}
          />
        ) : (
          <ListRow
            icon={UserCheck}
            title={t('accounts.user.reactivate')}
            subtitle={t('accounts.user.reactivateHint')}
            disabled={isRunning}
            onPress={() => run(() => setActive(true))}
          />
        )}
      </ListGroup>
    </>
  );
}
