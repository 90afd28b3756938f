import {useNavigation} from '@react-navigation/native';
import {differenceInMinutes} from 'date-fns/differenceInMinutes';
import type {TFunction} from 'i18next';
import groupBy from 'lodash/groupBy';
import Flag from 'lucide-react-native/icons/flag';
import Footprints from 'lucide-react-native/icons/footprints';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AppBar,
  AppText,
  Banner,
  Button,
  Column,
  DetailGrid,
  IconTile,
  Row,
  ScreenLayout,
  SectionHeader,
  Surface,
} from '../../../components/ui';
import type {RunDetails} from '../../../database/routeRuns';
import {
  getRunOutcome,
  RUN_OUTCOMES,
  type RunPoint,
} from '../../../domain/routeRuns';
import {useFormat} from '../../../i18n/format';
import {GroupedList} from '../components/GroupedList';
import {describeRunCounts} from '../routeText';
import {DeletedPointsBanner} from './DeletedPointsBanner';
import {RunPointRow} from './RunPointRow';
import {RunProgressBar} from './RunProgressBar';

function formatDuration(startedAt: string, finishedAt: string, t: TFunction) {
  const totalMinutes = Math.max(1, differenceInMinutes(finishedAt, startedAt));
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  return hours > 0
    ? t('routes.summary.hoursAndMinutes', {hours, minutes})
    : t('routes.summary.minutes', {minutes});
}

interface TotalsProps {
  details: RunDetails;
  /** Null if the phone lacks readings of the run. */
  newAlarmCount: number | null;
}

function RunTotals({details: {run, counts}, newAlarmCount}: TotalsProps) {
  const {t} = useTranslation();
  const {startedAt, finishedAt} = run;
  return (
    <Surface>
      <Row>
        <IconTile icon={finishedAt ? Flag : Footprints} size={48} />
        <Column gap="none" grow>
          <AppText variant="heading">
            {t(`routes.summary.${finishedAt ? 'finished' : 'inProgress'}`)}
          </AppText>
          <AppText variant="secondary">{describeRunCounts(counts, t)}</AppText>
        </Column>
      </Row>
      <RunProgressBar counts={counts} />
      <DetailGrid
        details={[
          newAlarmCount !== null && {
            label: t('routes.summary.outcome.newAlarm'),
            value: String(newAlarmCount),
            color: newAlarmCount > 0 ? 'alarm' : 'text',
          },
          {
            label: t('routes.summary.outcome.skipped'),
            value: String(counts.skipped),
          },
          finishedAt !== null && {
            label: t('routes.summary.duration'),
            value: formatDuration(startedAt, finishedAt, t),
          },
        ]}
      />
    </Surface>
  );
}

export function RunSummary({details}: {details: RunDetails}): ReactElement {
  const {t} = useTranslation();
  const {formatDateTime} = useFormat();
  const navigation = useNavigation();
  const {run, route, points} = details;
  const pointsByOutcome = groupBy(points, getRunOutcome);
  const lacksReadings = points.some(
    ({state, reading}) => state === 'done' && reading === null,
  );

  function openPoint({point, reading}: RunPoint) {
    if (reading) {
      navigation.navigate('ReadingDetail', {readingId: reading.id});
    } else {
      navigation.navigate('PointDetail', {pointId: point.id});
    }
  }

  return (
    <ScreenLayout
      isScrollable={false}
      header={
        <AppBar
          title={route.name}
          subtitle={formatDateTime(run.startedAt)}
          onBack={navigation.goBack}
        />
      }
      footer={
        <Button grow label={t('common.done')} onPress={navigation.goBack} />
      }>
      <GroupedList
        header={
          <>
            <RunTotals
              details={details}
              newAlarmCount={
                lacksReadings ? null : (pointsByOutcome.newAlarm?.length ?? 0)
              }
            />
            {lacksReadings && (
              <Banner
                title={t('routes.summary.readingsMissing')}
                message={t('routes.summary.readingsMissingHint')}
              />
            )}
            <DeletedPointsBanner progress={details} />
          </>
        }
        groups={RUN_OUTCOMES.map(outcome => ({
          header: (
            <SectionHeader title={t(`routes.summary.outcome.${outcome}`)} />
          ),
          items: pointsByOutcome[outcome] ?? [],
        }))}
        getKey={({point}) => point.id}
        renderItem={runPoint => (
          <RunPointRow
            showsAsset
            runPoint={runPoint}
            onPress={() => openPoint(runPoint)}
          />
        )}
      />
    </ScreenLayout>
  );
}
