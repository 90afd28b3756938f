import {useNavigation} from '@react-navigation/native';
import orderBy from 'lodash/orderBy';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListGroup, ListRow, SectionHeader} from '../../../components/ui';
import {listActiveFindings} from '../../../domain/findings';
import type {TreePoint} from '../../../domain/tree';
import {joinParts} from '../../../i18n/format';
import {useFindingText} from '../../findings/useFindingText';

/** The findings of each point's latest reading. Renders nothing without any. */
export function AssetFindings({
  treePoints,
}: {
  treePoints: TreePoint[];
}): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const getFindingText = useFindingText();
  const entries = treePoints.flatMap(({point, latestReading}) =>
    listActiveFindings(latestReading?.findings ?? []).map(finding => ({
      point,
      finding,
    })),
  );
  if (entries.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('assets.latestFindings')} />
      <ListGroup>
        {orderBy(entries, entry => entry.finding.confidence, 'desc').map(
          ({point, finding}) => {
            const {title, subtitle} = getFindingText(finding);
            return (
              <ListRow
                key={finding.id}
                hasChevron
                icon={Stethoscope}
                title={title}
                subtitle={joinParts([point.name, subtitle])}
                onPress={() =>
                  navigation.navigate('PointDetail', {pointId: point.id})
                }
              />
            );
          },
        )}
      </ListGroup>
    </>
  );
}
