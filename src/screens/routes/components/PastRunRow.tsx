import {useNavigation} from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import Footprints from 'lucide-react-native/icons/footprints';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../../components/ui';
import type {RunEntry} from '../../../database/routes';
import {joinParts, useFormat} from '../../../i18n/format';
import {describeRunCounts} from '../routeText';

export function PastRunRow({run, userName}: RunEntry): ReactElement {
  const {t} = useTranslation();
  const {formatDateTime} = useFormat();
  const navigation = useNavigation();
  const isFinished = run.finishedAt !== null;
  const skipped = run.skipped.length;
  const counts = {done: run.pointIds.length - skipped, skipped, pending: 0};
  return (
    <ListRow
      hasChevron
      icon={isFinished ? Flag : Footprints}
      iconTone={isFinished ? 'neutral' : 'brand'}
      title={formatDateTime(run.startedAt)}
      subtitle={joinParts([
        userName,
        isFinished
          ? describeRunCounts(counts, t)
          : t('routes.detail.inProgress'),
      ])}
      onPress={() => navigation.navigate('RouteRun', {routeRunId: run.id})}
    />
  );
}
