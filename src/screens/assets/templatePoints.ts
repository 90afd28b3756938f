import type {TFunction} from 'i18next';
import {ASSET_TEMPLATES, type TemplateId} from '../../domain/assetTemplates';
import type {IsoPreset} from '../../domain/limits';
import type {PointDraft} from '../../operations/editPoints';

export interface TemplateValues {
  templateId: TemplateId | null;
  /** The limits of the vibration points. Null uses the site's default. */
  isoPreset: IsoPreset | null;
}

/** Returns the template's points, named in the user's language. */
export function listTemplatePoints(
  t: TFunction,
  {templateId, isoPreset}: TemplateValues,
): PointDraft[] {
  const points = templateId ? ASSET_TEMPLATES[templateId].points : [];
  return points.map(({nameKey, ...point}) => {
    const name = t(`assets.pointNames.${nameKey}`);
    return {
      ...point,
      name: point.axis ? `${name} ${point.axis}` : name,
      ...(isoPreset &&
        point.technique === 'vibration' && {
          warn: isoPreset.warn,
          alarm: isoPreset.alarm,
        }),
    };
  });
}
