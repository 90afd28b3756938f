import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getNodeTree} from '../../../database/tree';
import {
  getAssetFields,
  getAssetValues,
  type AssetFields,
  type AssetValues,
} from '../../../domain/assetValues';
import {pickChangedFields} from '../../../domain/fieldChanges';
import type {Node} from '../../../domain/records';
import {findTagCodeOwner} from '../../../domain/treeEditing';
import {useLiveQuery} from '../../../hooks/useLiveQuery';
import type {PointDraft} from '../../../operations/editPoints';
import {FormScreen} from '../../shared/form/FormScreen';
import {RecordScreen} from '../../shared/RecordScreen';
import {listTemplatePoints, type TemplateValues} from '../templatePoints';
import {validateAsset} from '../validation';
import {AssetFormFields} from './AssetFormFields';
import {TemplateFields} from './TemplateFields';

export interface AssetSubmission {
  fields: AssetFields;
  /** The fields that the user edited, so that another phone's edits are kept. */
  changes: Partial<AssetFields>;
  templatePoints: PointDraft[];
}

interface Props<Result> {
  title: string;
  subtitle: string;
  siteId: string;
  /** A stored asset has an `id`, and may keep its own tag code. */
  asset: AssetFields & Partial<Pick<Node, 'id'>>;
  hasTemplates?: boolean;
  onSubmit: (submission: AssetSubmission) => Promise<Result>;
  onSaved?: (result: Result) => void;
}

/** The one form for adding, duplicating and editing an asset. */
export function AssetForm<Result>({
  siteId,
  asset,
  hasTemplates,
  onSubmit,
  ...props
}: Props<Result>): ReactElement {
  const {t} = useTranslation();
  const result = useLiveQuery(getNodeTree, siteId);
  const [initialValues] = useState(() => getAssetValues(asset));

  function submitValues(values: AssetValues & TemplateValues) {
    const fields = getAssetFields(values);
    return onSubmit({
      fields,
      changes: pickChangedFields(getAssetFields(initialValues), fields),
      templatePoints: listTemplatePoints(t, values),
    });
  }

  return (
    <RecordScreen
      result={result}
      missingTitle={t('assets.assetMissing')}
      missingMessage={t('assets.missingHint')}>
      {tree => (
        <FormScreen<AssetValues & TemplateValues, Result>
          {...props}
          initialValues={{...initialValues, templateId: null, isoPreset: null}}
          validate={values =>
            validateAsset(
              t,
              values,
              findTagCodeOwner(tree, values.tagCode, asset.id ?? null),
            )
          }
          onSubmit={submitValues}>
          {hasTemplates && <TemplateFields />}
          <AssetFormFields roots={tree.roots} />
        </FormScreen>
      )}
    </RecordScreen>
  );
}
