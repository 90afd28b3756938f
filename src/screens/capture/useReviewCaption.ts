import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';
import {listCountedReadings} from '../../database/readings';
import type {NewReading} from '../../domain/reading';
import type {Point} from '../../domain/records';
import {useLiveQuery} from '../../hooks/useLiveQuery';
import {useMeasurementFormat} from '../../hooks/useMeasurementFormat';
import {joinParts} from '../../i18n/format';

function formatAge(dayCount: number, t: TFunction) {
  if (dayCount > 1) {
    return t('capture.daysAgo', {count: dayCount});
  }
  return t(dayCount === 1 ? 'capture.yesterday' : 'capture.today');
}

/** Returns "Up 19 % from 6.30, 7 days ago · signal is clean". */
export function useReviewCaption(point: Point, reading: NewReading): string {
  const {t} = useTranslation();
  const {formatValue} = useMeasurementFormat();
  // Once saved, the draft is itself the latest reading.
  const latestReadings = useLiveQuery(listCountedReadings, point.id, 2).data;
  const previous = latestReadings?.find(({id}) => id !== reading.id);

  function describeChange() {
    if (!previous?.overall) {
      return latestReadings && !previous ? t('capture.firstReading') : null;
    }
    const percent = Math.round(
      ((reading.overall ?? 0) / previous.overall - 1) * 100,
    );
    const direction = percent > 0 ? 'Up' : 'Down';
    return t(`capture.change${percent === 0 ? 'None' : direction}`, {
      percent: Math.abs(percent),
      value: formatValue(previous.overall, point),
      day: formatAge(
        differenceInCalendarDays(reading.takenAt, previous.takenAt),
        t,
      ),
    });
  }

  return joinParts([
    describeChange(),
    reading.qualityFlags.length === 0 && t('capture.clean'),
  ]);
}
