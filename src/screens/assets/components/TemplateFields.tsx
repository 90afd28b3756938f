import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import type {ReactElement} from 'react';
import {useForm} from 'react-final-form';
import {useTranslation} from 'react-i18next';
import {getAssetIcon, SelectField, Surface} from '../../../components/ui';
import {
  ASSET_TEMPLATES,
  TEMPLATE_IDS,
  type TemplateId,
} from '../../../domain/assetTemplates';
import type {AssetValues} from '../../../domain/assetValues';
import {listTemplatePoints, type TemplateValues} from '../templatePoints';
import {useFormValues} from '../useFormValues';
import {IsoPresetField} from './IsoPresetField';

export function TemplateFields(): ReactElement {
  const {t} = useTranslation();
  const form = useForm<AssetValues & TemplateValues>();
  const values = useFormValues<TemplateValues>();
  const points = listTemplatePoints(t, values);
  const names = points.map(point => point.name).join(', ');
  const options = TEMPLATE_IDS.map(id => ({
    value: id,
    label: t(`assets.templates.${id}`),
    description: t('common.pointCount', {
      count: ASSET_TEMPLATES[id].points.length,
    }),
    icon: getAssetIcon(ASSET_TEMPLATES[id]),
  }));

  function selectTemplate(templateId: TemplateId | null) {
    form.change('templateId', templateId);
    if (templateId) {
      form.change('assetType', ASSET_TEMPLATES[templateId].assetType);
    }
  }

  return (
    <Surface>
      <SelectField<TemplateId | null>
        label={t('assets.template')}
        hint={
          names ? t('assets.templateAdds', {names}) : t('assets.templateHint')
        }
        options={[
          {value: null, label: t('assets.noTemplate'), icon: CircleDashed},
          ...options,
        ]}
        value={values.templateId}
        onChange={selectTemplate}
      />
      {points.some(point => point.technique === 'vibration') && (
        <IsoPresetField
          label={t('assets.vibrationLimits')}
          placeholder={t('assets.siteDefault')}
          value={values.isoPreset}
          onChange={preset => form.change('isoPreset', preset)}
        />
      )}
    </Surface>
  );
}
