import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow, TECHNIQUE_ICONS, type MenuItem} from '../../../components/ui';
import type {TreePoint} from '../../../domain/tree';
import {PointRow} from '../../shared/PointRow';
import {MenuRow} from './MenuRow';

interface Props {
  treePoint: TreePoint;
  /** Set while the user edits. The row then opens the point's form. */
  menuItems: MenuItem[] | undefined;
}

export function TreePointRow({treePoint, menuItems}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {id: pointId, name, technique} = treePoint.point;
  if (!menuItems) {
    return (
      <PointRow
        treePoint={treePoint}
        onPress={() => navigation.navigate('PointDetail', {pointId})}
      />
    );
  }
  return (
    <MenuRow name={name} items={menuItems}>
      <ListRow
        icon={TECHNIQUE_ICONS[technique]}
        iconTone="neutral"
        title={name}
        subtitle={t(`common.technique.${technique}`)}
        onPress={() => navigation.navigate('PointForm', {pointId})}
      />
    </MenuRow>
  );
}
