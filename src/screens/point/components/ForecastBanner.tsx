import TrendingUp from 'lucide-react-native/icons/trending-up';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/ui';
import type {PointHistory} from '../../../database/pointHistory';
import {forecastAlarm} from '../../../domain/forecast';
import type {Point} from '../../../domain/records';
import {useSession} from '../../../hooks/useSession';
import {useFormat} from '../../../i18n/format';

interface Props {
  point: Point;
  history: PointHistory;
}

export function ForecastBanner({
  point,
  history: {readings, repairTimes},
}: Props): ReactElement | null {
  const {t} = useTranslation();
  const {formatDate} = useFormat();
  const forecast = forecastAlarm({
    point,
    readings,
    lastRepairAt: repairTimes.at(0) ?? null,
    nowMs: useSession().clock.getTime().getTime(),
  });
  return (
    forecast && (
      <Banner
        icon={TrendingUp}
        title={t('point.forecast', {
          earliest: formatDate(forecast.earliestMs),
          latest: formatDate(forecast.latestMs),
        })}
        message={t('point.forecastBasis', {total: forecast.readingCount})}
      />
    )
  );
}
