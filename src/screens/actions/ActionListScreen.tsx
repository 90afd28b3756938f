import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppBar, ScreenLayout} from '../../components/ui';

export function ActionListScreen(): ReactElement {
  const {t} = useTranslation();
  return <ScreenLayout header={<AppBar title={t('common.tabs.actions')} />} />;
}
