import {useTranslation} from 'react-i18next';
import type {ActionOrigin} from '../../../database/actionOrigin';
import {suggestPriority} from '../../../domain/actions';
import type {Finding} from '../../../domain/records';
import {getReadingStatus} from '../../../domain/status';
import {useFindingText} from '../../findings/useFindingText';
import type {ActionValues} from './actionValues';

function getRemedy({fault, stage}: Finding) {
  return stage === 2 ? 'earlyBearing' : fault;
}

/** Returns the first values of an action that is raised from `origin`. */
export function useSuggestedValues({
  asset,
  point,
  reading,
  finding,
}: ActionOrigin): ActionValues {
  const {t} = useTranslation();
  const getFindingText = useFindingText();
  const status =
    point && reading ? getReadingStatus(reading.overall, point) : 'ok';
  const findingText = finding && getFindingText(finding);
  const titleKey = finding ? getRemedy(finding) : status;
  return {
    assetId: asset?.id ?? '',
    title: point
      ? t(`actions.suggestedTitle.${titleKey}`, {point: point.name})
      : '',
    description: findingText
      ? `${findingText.evidence} ${findingText.step}`
      : '',
    priority: suggestPriority(status, finding),
    assigneeId: null,
    dueDate: null,
  };
}
