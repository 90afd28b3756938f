import Camera from 'lucide-react-native/icons/camera';
import {useRef, useState, type ReactElement} from 'react';
import {useForm} from 'react-final-form';
import {useTranslation} from 'react-i18next';
import {
  ListGroup,
  ListRow,
  SwitchRow,
  TECHNIQUE_ICONS,
} from '../../../components/ui';
import type {ActionOrigin} from '../../../database/actionOrigin';
import {useMeasurementFormat} from '../../../hooks/useMeasurementFormat';
import {useSession} from '../../../hooks/useSession';
import {joinParts, useFormat} from '../../../i18n/format';
import type {ActionParams} from '../../../navigation/groups/action';
import {raiseAction} from '../../../operations/actions';
import {FormScreen} from '../../shared/form/FormScreen';
import {PlanningFields, TaskFields} from './ActionFields';
import {trimValues, type ActionValues} from './actionValues';
import {AssetField} from './AssetField';
import {OpenActionOffer} from './OpenActionOffer';
import {useSuggestedValues} from './useSuggestedValues';

/** Saves the form before the camera opens, since Android may end the app while it is open. */
function AddPhotoRow({onSubmit}: {onSubmit: () => void}) {
  const {t} = useTranslation();
  const form = useForm();
  return (
    <ListRow
      hasChevron
      icon={Camera}
      title={t('actions.form.addPhoto')}
      subtitle={t('actions.form.addPhotoHint')}
      onPress={() => {
        const {hasValidationErrors, submitting, submitSucceeded} =
          form.getState();
        if (submitting || submitSucceeded) {
          return;
        }
        if (!hasValidationErrors) {
          onSubmit();
        }
        void form.submit();
      }}
    />
  );
}

interface Props {
  siteId: string;
  origin: ActionOrigin;
  onOpenAction: (params: ActionParams['ActionDetail']) => void;
}

export function RaiseActionForm({
  siteId,
  origin,
  onOpenAction,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {formatRelativeDay} = useFormat();
  const {formatReading} = useMeasurementFormat();
  const session = useSession();
  const initialValues = useSuggestedValues(origin);
  const [isReadingAttached, setIsReadingAttached] = useState(true);
  const isPhotoRequested = useRef(false);
  const {asset, point, reading} = origin;
  const readingId = reading && isReadingAttached ? reading.id : null;

  function saveAction(values: ActionValues) {
    const fields = {...trimValues(values), siteId, pointId: point?.id ?? null};
    return raiseAction(session, fields, readingId);
  }

  return (
    <FormScreen
      title={t('actions.form.newTitle')}
      subtitle={joinParts([asset?.name, asset?.tagCode])}
      submitLabel={t('actions.raise')}
      initialValues={initialValues}
      onSubmit={saveAction}
      onSaved={({id}) =>
        onOpenAction({actionId: id, isAddingEvidence: isPhotoRequested.current})
      }>
      {asset === null && <AssetField siteId={siteId} />}
      <OpenActionOffer
        readingId={readingId}
        onOpenAction={actionId => onOpenAction({actionId})}
      />
      <TaskFields />
      <ListGroup>
        {point && reading && (
          <SwitchRow
            icon={TECHNIQUE_ICONS[point.technique]}
            title={t('actions.form.attachReading')}
            subtitle={joinParts([
              point.name,
              formatReading(reading, point),
              formatRelativeDay(reading.takenAt),
            ])}
            value={isReadingAttached}
            onChange={setIsReadingAttached}
          />
        )}
        <AddPhotoRow
          onSubmit={() => {
            isPhotoRequested.current = true;
          }}
        />
      </ListGroup>
      <PlanningFields siteId={siteId} />
    </FormScreen>
  );
}
