import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Surface} from '../../../components/ui';
import {
  CRITICALITY_LEVELS,
  type AssetValues,
} from '../../../domain/assetValues';
import {MAX_LENGTHS} from '../../../domain/fieldLimits';
import type {TreeNode} from '../../../domain/tree';
import {formatPath, listNodesWithPath} from '../../../domain/treeEditing';
import {
  FormSegmentedField,
  FormSelectField,
  FormTextField,
} from '../../shared/form/fields';
import {useFormValues} from '../useFormValues';
import {BearingFields, SpeedField} from './MachineFields';

const ASSET_TYPES = ['rotating', 'static'] as const;

export function AssetFormFields({roots}: {roots: TreeNode[]}): ReactElement {
  const {t} = useTranslation();
  const isRotating = useFormValues<AssetValues>().assetType === 'rotating';
  const areaOptions = listNodesWithPath(roots)
    .filter(({node}) => node.kind === 'area')
    .map(({node, areaNames}) => ({
      value: node.id,
      label: formatPath([...areaNames, node.name]),
    }));
  return (
    <>
      <Surface>
        <FormTextField
          name="name"
          label={t('assets.name')}
          maxLength={MAX_LENGTHS.name}
        />
        <FormTextField
          name="tagCode"
          isOptional
          label={t('assets.tagCode')}
          autoCapitalize="characters"
          autoCorrect={false}
          maxLength={MAX_LENGTHS.code}
        />
        {areaOptions.length > 0 && (
          <FormSelectField<string | null>
            name="parentId"
            label={t('assets.area')}
            options={[{value: null, label: t('assets.noArea')}, ...areaOptions]}
          />
        )}
        <FormSegmentedField
          name="assetType"
          label={t('assets.type')}
          options={ASSET_TYPES.map(value => ({
            value,
            label: t(`common.assetType.${value}`),
          }))}
        />
        {isRotating && <SpeedField />}
        <FormSegmentedField
          name="criticality"
          label={t('assets.criticality')}
          hint={t('assets.criticalityHint')}
          options={CRITICALITY_LEVELS.map(value => ({
            value,
            label: String(value),
          }))}
        />
      </Surface>
      {isRotating && (
        <Surface title={t('assets.bearing')}>
          <BearingFields />
        </Surface>
      )}
    </>
  );
}
