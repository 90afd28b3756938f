import {useNavigation} from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListGroup, ListRow, SectionHeader} from '../../../components/ui';
import type {SiteTree} from '../../../domain/tree';
import {PointRow} from '../../shared/PointRow';

const MAX_ROW_COUNT = 5;

export function AttentionSection({tree}: {tree: SiteTree}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const treePoints = [
    ...tree.points.filter(({status}) => status === 'alarm'),
    ...tree.points.filter(({status}) => status === 'warning'),
  ].slice(0, MAX_ROW_COUNT);
  return (
    <>
      <SectionHeader title={t('home.needsAttention')} />
      <ListGroup>
        {treePoints.length === 0 && (
          <ListRow
            icon={Check}
            iconTone="ok"
            title={t('home.allClear')}
            subtitle={t('home.allClearHint')}
          />
        )}
        {treePoints.map(treePoint => (
          <PointRow
            key={treePoint.point.id}
            treePoint={treePoint}
            subtitle={treePoint.asset.name}
            onPress={() =>
              navigation.navigate('PointDetail', {pointId: treePoint.point.id})
            }
          />
        ))}
      </ListGroup>
    </>
  );
}
