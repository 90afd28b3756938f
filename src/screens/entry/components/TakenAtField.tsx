import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../../hooks/useServices';
import {DateField} from '../../shared/form/DateField';
import {useBoundField} from '../../shared/form/fields';

/** The date and time of a reading. Left empty, it is the time of saving. */
export function TakenAtField(): ReactElement {
  const {t} = useTranslation();
  const {clock} = useServices();
  const isFuture = (date: Date | null) =>
    date !== null && date > clock.getTime();
  const {value, onChange} = useBoundField<Date | null>('takenAt', date =>
    isFuture(date) ? t('entry.futureTime') : undefined,
  );
  return (
    <>
      <DateField
        mode="date"
        label={t('entry.takenOn')}
        placeholder={t('entry.now')}
        maximumDate={clock.getTime()}
        value={value}
        onChange={onChange}
        onClear={() => onChange(null)}
      />
      {value && (
        <DateField
          mode="time"
          label={t('entry.time')}
          error={isFuture(value) ? t('entry.futureTime') : undefined}
          value={value}
          onChange={onChange}
        />
      )}
    </>
  );
}
