import {lightFormat} from 'date-fns/lightFormat';
import {useState} from 'react';
import type {Schemas} from '../../domain/records';
import {useServices} from '../../hooks/useServices';
import {useFormat} from '../../i18n/format';
import {useAppSelector} from '../../redux/store';
import {createPeriod, type Period, type PeriodPreset} from './period';

const DATE_PATTERN = 'yyyy-MM-dd';

interface PeriodRequestState {
  period: Period;
  setPeriod: (period: Period) => void;
  /** The period with the user's language, units and time zone. */
  request: Schemas['PeriodRequest'];
}

export function usePeriodRequest(
  initialPreset: PeriodPreset,
): PeriodRequestState {
  const {clock} = useServices();
  const {language} = useFormat();
  const {velocityUnit, temperatureUnit} = useAppSelector(
    state => state.settings,
  );
  const [period, setPeriod] = useState(() =>
    createPeriod(initialPreset, clock.getTime()),
  );
  const request = {
    language,
    velocityUnit,
    temperatureUnit,
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    startDate: lightFormat(period.start, DATE_PATTERN),
    endDate: lightFormat(period.end, DATE_PATTERN),
  };
  return {period, setPeriod, request};
}
