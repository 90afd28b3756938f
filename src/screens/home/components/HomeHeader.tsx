import {useNavigation} from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Column, IconButton, Row} from '../../../components/ui';
import {HomeMenu} from './HomeMenu';
import {SitePicker} from './SitePicker';
import {SyncLink} from './SyncLink';

export function HomeHeader(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Row gap="sm">
      <Column gap="none" grow>
        <SitePicker />
        <SyncLink />
      </Column>
      <IconButton
        icon={Search}
        label={t('common.search')}
        onPress={() =>
          navigation.navigate('Tabs', {
            screen: 'Tree',
            params: {focusSearch: true},
          })
        }
      />
      <HomeMenu />
    </Row>
  );
}
