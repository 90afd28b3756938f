import {useNavigation} from '@react-navigation/native';
import {useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {
  AppBar,
  DetailGrid,
  OverflowMenu,
  ScreenLayout,
  Surface,
} from '../../components/ui';
import {
  findReadingContext,
  type ReadingContext,
} from '../../database/readingContext';
import {useLiveQuery, useSessionLoad} from '../../hooks/useLiveQuery';
import {joinParts, useFormat} from '../../i18n/format';
import type {RootScreenProps} from '../../navigation/types';
import {ensureReading} from '../../sync/olderReadings';
import {SPACING} from '../../theme';
import {RecordScreen} from '../shared/RecordScreen';
import {RaiseActionButton} from './components/RaiseActionButton';
import {ReadingView} from './components/ReadingView';
import {VibrationDetails} from './components/VibrationDetails';
import {useFullReadingMenu} from './useFullReadingMenu';

function ReadingDetail({pointContext, reading, authorName}: ReadingContext) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatDate, formatDateTime} = useFormat();
  const scrollView = useRef<ScrollView>(null);
  const {point, asset} = pointContext;
  const {items, sheet} = useFullReadingMenu(point, reading, navigation.goBack);
  return (
    <ScreenLayout
      isScrollable={false}
      header={
        <AppBar
          title={t('point.readingOf', {date: formatDate(reading.takenAt)})}
          subtitle={joinParts([asset.name, point.name])}
          onBack={navigation.goBack}>
          <OverflowMenu title={formatDateTime(reading.takenAt)} items={items} />
        </AppBar>
      }
      footer={<RaiseActionButton point={point} reading={reading} />}>
      <ScrollView ref={scrollView} contentContainerStyle={styles.content}>
        <ReadingView
          isHistorical
          pointContext={pointContext}
          reading={reading}
          onScrollTo={y => scrollView.current?.scrollTo({y})}
        />
        <VibrationDetails point={point} reading={reading} />
        <Surface>
          <DetailGrid
            details={[
              {
                label: t('point.collection'),
                value: t(reading.offRoute ? 'point.offRoute' : 'point.onRoute'),
              },
              authorName !== null && {
                label: t('point.takenBy'),
                value: authorName,
              },
            ]}
          />
        </Surface>
      </ScrollView>
      {sheet}
    </ScreenLayout>
  );
}

export function ReadingDetailScreen({
  route: {
    params: {readingId},
  },
}: RootScreenProps<'ReadingDetail'>): ReactElement {
  const {t} = useTranslation();
  const download = useSessionLoad(ensureReading, readingId);
  const local = useLiveQuery(findReadingContext, readingId);
  // A reading that is not on the phone counts as missing only once its download has ended.
  const isDownloadPending = local.data === null && download.data === undefined;
  return (
    <RecordScreen
      result={isDownloadPending ? {...download, data: undefined} : local}
      missingTitle={t('point.readingMissing')}
      missingMessage={t('point.readingMissingHint')}>
      {context => <ReadingDetail {...context} />}
    </RecordScreen>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: SPACING.md,
    paddingTop: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.xxl,
  },
});
