import {useNavigation} from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  OverflowMenu,
  useConfirmation,
  useSnackbar,
} from '../../../components/ui';
import type {Route} from '../../../domain/records';
import {useSession} from '../../../hooks/useSession';
import {deleteRoute} from '../../../operations/routes';
import {useOperation} from '../../shared/useOperation';

export function RouteMenu({route}: {route: Route}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const session = useSession();
  const requestConfirmation = useConfirmation();
  const showSnackbar = useSnackbar();
  const {run} = useOperation();

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: t('routes.detail.deleteTitle', {name: route.name}),
      message: t('routes.detail.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteRoute(session, route.id);
      showSnackbar(t('routes.detail.deleted'));
      navigation.goBack();
    }
  }

  return (
    <OverflowMenu
      title={route.name}
      items={[
        {
          label: t('routes.form.edit'),
          icon: Pencil,
          onPress: () =>
            navigation.navigate('RouteForm', {
              siteId: route.siteId,
              routeId: route.id,
            }),
        },
        {
          label: t('routes.detail.delete'),
          icon: Trash,
          isDestructive: true,
          onPress: () => run(confirmDeletion),
        },
      ]}
    />
  );
}
