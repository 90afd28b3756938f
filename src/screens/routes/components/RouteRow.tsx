import {useNavigation} from '@react-navigation/native';
import RouteIcon from 'lucide-react-native/icons/route';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge, ListRow} from '../../../components/ui';
import type {Tone} from '../../../theme';
import {describeRoute, formatDueDate} from '../routeText';
import type {ScheduledRoute} from '../useSiteRoutes';

function getDueTone(daysUntilDue: number): Tone {
  if (daysUntilDue === 0) {
    return 'brand';
  }
  return daysUntilDue < 0 ? 'warning' : 'neutral';
}

export function RouteRow({entry}: {entry: ScheduledRoute}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {route, daysUntilDue} = entry;
  const badge =
    daysUntilDue === null
      ? undefined
      : {label: formatDueDate(daysUntilDue, t), tone: getDueTone(daysUntilDue)};
  return (
    <ListRow
      icon={RouteIcon}
      title={route.name}
      subtitle={describeRoute(entry, t)}
      trailing={badge && <Badge {...badge} />}
      trailingLabel={badge?.label}
      onPress={() => navigation.navigate('RouteDetail', {routeId: route.id})}
    />
  );
}
