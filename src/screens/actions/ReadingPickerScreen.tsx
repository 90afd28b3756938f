import {useNavigation} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import Activity from 'lucide-react-native/icons/activity';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AppBar,
  ChipGroup,
  EmptyPlaceholder,
  ListGroupSegment,
  ListRow,
  ScreenLayout,
  StatusBadge,
  TECHNIQUE_ICONS,
  useContentStyle,
} from '../../components/ui';
import type {ActionDetails} from '../../database/actionDetails';
import {listAssetReadings, type ReadingChoice} from '../../database/evidence';
import {getReadingStatus} from '../../domain/status';
import {useLiveQuery} from '../../hooks/useLiveQuery';
import {useMeasurementFormat} from '../../hooks/useMeasurementFormat';
import {useSession} from '../../hooks/useSession';
import {joinParts, useFormat} from '../../i18n/format';
import type {RootScreenProps} from '../../navigation/types';
import {replaceEvidence} from '../../operations/evidence';
import {AsyncContent} from '../shared/AsyncContent';
import {useOperation} from '../shared/useOperation';
import {ActionRecordScreen} from './components/ActionRecordScreen';
import {useAddEvidence} from './useAddEvidence';

interface RowProps {
  choice: ReadingChoice;
  isAttached: boolean;
  onPress: () => void;
}

function ReadingRow({choice: {point, reading}, isAttached, onPress}: RowProps) {
  const {t} = useTranslation();
  const {formatDateTime} = useFormat();
  const value = useMeasurementFormat().formatReading(reading, point);
  const status = getReadingStatus(reading.overall, point);
  return (
    <ListRow
      icon={TECHNIQUE_ICONS[point.technique]}
      iconTone="neutral"
      title={point.name}
      subtitle={joinParts([
        formatDateTime(reading.takenAt),
        isAttached && t('actions.picker.attached'),
      ])}
      trailing={<StatusBadge status={status} label={value} />}
      trailingLabel={`${value}, ${t(`common.status.${status}`)}`}
      disabled={isAttached}
      onPress={onPress}
    />
  );
}

interface Props {
  details: ActionDetails;
  evidenceId: string | undefined;
}

function ReadingPicker({details: {action, asset, entries}, evidenceId}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const session = useSession();
  const addEvidence = useAddEvidence();
  const {run} = useOperation();
  const contentStyle = useContentStyle();
  const [pointId, setPointId] = useState<string | null>(null);
  const result = useLiveQuery(listAssetReadings, action.assetId, pointId);
  const choices = result.data ?? [];
  const attachedIds = entries.map(({item}) => item.readingId);
  const pointOptions = (asset?.points ?? [])
    .filter(({latestReading}) => latestReading !== null)
    .map(({point}) => ({value: point.id, label: point.name}));

  async function attachReading(readingId: string) {
    const {siteId} = action;
    await (evidenceId
      ? replaceEvidence(session, {id: evidenceId, siteId}, {readingId})
      : addEvidence(action, {readingId}));
    navigation.goBack();
  }

  return (
    <ScreenLayout
      isScrollable={false}
      header={
        <>
          <AppBar
            title={t('actions.evidence.attachReading')}
            subtitle={action.assetName ?? undefined}
            onClose={navigation.goBack}
          />
          {pointOptions.length > 1 && (
            <ChipGroup
              label={t('actions.picker.point')}
              options={[
                {value: null, label: t('actions.picker.allPoints')},
                ...pointOptions,
              ]}
              value={pointId}
              onChange={setPointId}
            />
          )}
        </>
      }>
      <FlashList
        data={choices}
        extraData={entries}
        keyExtractor={choice => choice.reading.id}
        contentContainerStyle={contentStyle}
        ListEmptyComponent={
          <AsyncContent result={result}>
            {() => (
              <EmptyPlaceholder
                icon={Activity}
                title={t('actions.picker.noReadings')}
                message={t('actions.picker.noReadingsHint')}
              />
            )}
          </AsyncContent>
        }
        renderItem={({item, index}) => (
          <ListGroupSegment
            isFirst={index === 0}
            isLast={index === choices.length - 1}>
            <ReadingRow
              choice={item}
              isAttached={attachedIds.includes(item.reading.id)}
              onPress={() => run(() => attachReading(item.reading.id))}
            />
          </ListGroupSegment>
        )}
      />
    </ScreenLayout>
  );
}

export function ReadingPickerScreen({
  route,
}: RootScreenProps<'ReadingPicker'>): ReactElement {
  const {actionId, evidenceId} = route.params;
  return (
    <ActionRecordScreen actionId={actionId}>
      {details => <ReadingPicker details={details} evidenceId={evidenceId} />}
    </ActionRecordScreen>
  );
}
