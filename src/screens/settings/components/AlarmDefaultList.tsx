import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AppText,
  ListGroup,
  ListRow,
  TECHNIQUE_ICONS,
} from '../../../components/ui';
import {getDefaultPointFields} from '../../../domain/pointDefaults';
import type {Site, Technique} from '../../../domain/records';
import {useLimitsDescription} from '../../assets/useLimitsDescription';

// Each process point has its own unit, so no default would fit them all.
const TECHNIQUES_WITH_DEFAULTS: Technique[] = [
  'vibration',
  'temperature',
  'visual',
  'lubrication',
  'oil',
];

export function AlarmDefaultList({site}: {site: Site}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const describeLimits = useLimitsDescription();
  return (
    <>
      <ListGroup>
        {TECHNIQUES_WITH_DEFAULTS.map(technique => (
          <ListRow
            key={technique}
            hasChevron
            icon={TECHNIQUE_ICONS[technique]}
            title={t(`common.technique.${technique}`)}
            subtitle={describeLimits(getDefaultPointFields(site, technique))}
            onPress={() => navigation.navigate('AlarmDefault', {technique})}
          />
        ))}
      </ListGroup>
      <AppText variant="secondary">{t('settings.defaultsHint')}</AppText>
    </>
  );
}
