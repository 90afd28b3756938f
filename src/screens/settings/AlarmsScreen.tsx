import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppBar, ScreenLayout, SegmentedControl} from '../../components/ui';
import {getSiteTree} from '../../database/tree';
import type {Site} from '../../domain/records';
import {useLiveQuery} from '../../hooks/useLiveQuery';
import {AsyncContent} from '../shared/AsyncContent';
import {RoleScreen} from '../shared/RoleScreen';
import {SiteScreen} from '../shared/SiteScreen';
import {AlarmDefaultList} from './components/AlarmDefaultList';
import {PointLimitList} from './components/PointLimitList';

const VIEWS = ['defaults', 'points'] as const;

function SiteAlarms({site}: {site: Site}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const result = useLiveQuery(getSiteTree, site.id);
  const [view, setView] = useState<(typeof VIEWS)[number]>('defaults');
  return (
    <ScreenLayout
      isScrollable={view === 'defaults' || !result.data}
      header={
        <>
          <AppBar
            title={t('settings.alarms')}
            subtitle={site.name}
            onBack={navigation.goBack}
          />
          <SegmentedControl
            label={t('settings.alarms')}
            options={VIEWS.map(value => ({
              value,
              label: t(`settings.alarmViews.${value}`),
            }))}
            value={view}
            onChange={setView}
          />
        </>
      }>
      {view === 'defaults' ? (
        <AlarmDefaultList site={site} />
      ) : (
        <AsyncContent result={result}>
          {tree => <PointLimitList points={tree.points} />}
        </AsyncContent>
      )}
    </ScreenLayout>
  );
}

export function AlarmsScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <RoleScreen permission="setLimits">
      <SiteScreen
        header={
          <AppBar title={t('settings.alarms')} onBack={navigation.goBack} />
        }>
        {site => <SiteAlarms site={site} />}
      </SiteScreen>
    </RoleScreen>
  );
}
