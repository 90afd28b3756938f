import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppBar, ScreenLayout} from '../../components/ui';

export function RouteListScreen(): ReactElement {
  const {t} = useTranslation();
  return <ScreenLayout header={<AppBar title={t('common.tabs.routes')} />} />;
}
