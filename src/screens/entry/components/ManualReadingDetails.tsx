import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  AppText,
  DetailGrid,
  Surface,
  type Detail,
} from '../../../components/ui';
import type {Condition} from '../../../domain/manualReading';
import type {Point, Reading} from '../../../domain/records';
import {useMeasurementFormat} from '../../../hooks/useMeasurementFormat';
import {useFormat} from '../../../i18n/format';
import {StoredPhoto} from '../../photos/StoredPhoto';

interface Props {
  point: Point;
  reading: Reading;
}

function useDetails({
  point,
  reading: {overall, fields, sensorId},
}: Props): Detail[] {
  const {t} = useTranslation();
  const {formatNumber} = useFormat();
  const {symbol, toDisplay} = useMeasurementFormat().getUnit(point);
  const {referenceTemperature, condition, oilType, viscosityCst, isoCode} =
    fields;
  const details: Detail[] = [];
  if (referenceTemperature !== undefined && overall !== null) {
    const difference = toDisplay(overall) - toDisplay(referenceTemperature);
    details.push(
      {
        label: t('entry.reference'),
        value: `${formatNumber(toDisplay(referenceTemperature), 1)} ${symbol}`,
      },
      {
        label: t('entry.deltaT'),
        value: `${difference > 0 ? '+' : ''}${formatNumber(difference, 1)} ${symbol}`,
      },
    );
  }
  const texts = {
    condition:
      condition &&
      `${condition} · ${t(`entry.conditionName.${condition as Condition}`)}`,
    oilType,
    viscosity:
      viscosityCst !== undefined && `${formatNumber(viscosityCst)} cSt`,
    isoCode,
    thermometer: sensorId,
  };
  for (const name of Object.keys(texts) as (keyof typeof texts)[]) {
    const value = texts[name];
    if (value) {
      details.push({label: t(`entry.${name}`), value});
    }
  }
  return details;
}

/** What a manual reading holds besides its main value. */
export function ManualReadingDetails({
  point,
  reading,
}: Props): ReactElement | null {
  const {t} = useTranslation();
  const details = useDetails({point, reading});
  const {siteId, photoKey, fields} = reading;
  if (details.length === 0 && !fields.notes && !photoKey) {
    return null;
  }
  return (
    <Surface title={t(`common.technique.${reading.technique}`)}>
      {details.length > 0 && <DetailGrid details={details} />}
      {fields.notes ? <AppText>{fields.notes}</AppText> : null}
      {photoKey && (
        <StoredPhoto
          siteId={siteId}
          mediaKey={photoKey}
          label={t('entry.photo')}
          resizeMode="contain"
          style={styles.photo}
        />
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({
  photo: {width: '100%', aspectRatio: 4 / 3},
});
