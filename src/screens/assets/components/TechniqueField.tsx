import {useEffect, useEffectEvent, type ReactElement} from 'react';
import {useForm} from 'react-final-form';
import {useTranslation} from 'react-i18next';
import {TECHNIQUE_ICONS} from '../../../components/ui';
import {ASCENDING_LIMIT_NAMES} from '../../../domain/limits';
import {getDefaultLimits} from '../../../domain/pointDefaults';
import type {PointValues} from '../../../domain/pointValues';
import type {Site, Technique} from '../../../domain/records';
import {FormSelectField} from '../../shared/form/fields';
import {useFormValues} from '../useFormValues';

const TECHNIQUES = Object.keys(TECHNIQUE_ICONS) as Technique[];

/** Choosing a technique resets the limits to the site's defaults, since the unit changes. */
export function TechniqueField({site}: {site: Site}): ReactElement {
  const {t} = useTranslation();
  const form = useForm<PointValues>();
  const {technique} = useFormValues<PointValues>();
  const resetLimits = useEffectEvent((nextTechnique: Technique) => {
    const limits = getDefaultLimits(site, nextTechnique);
    ASCENDING_LIMIT_NAMES.forEach(name => form.change(name, limits[name]));
  });
  // An effect runs after the limit fields have rendered with the new technique's range.
  useEffect(() => resetLimits(technique), [technique]);

  return (
    <FormSelectField
      name="technique"
      label={t('assets.technique')}
      hint={t('assets.techniqueHint')}
      icon={TECHNIQUE_ICONS[technique]}
      options={TECHNIQUES.map(value => ({
        value,
        label: t(`common.technique.${value}`),
        icon: TECHNIQUE_ICONS[value],
      }))}
    />
  );
}
