import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {ComponentType} from 'react';
import type {ConditionStatus} from '../domain/status';
import type {AccountParams} from './groups/account';
import type {ActionParams} from './groups/action';
import type {AnalysisParams} from './groups/analysis';
import type {AssetParams} from './groups/asset';
import type {AttentionParams} from './groups/attention';
import type {EntryParams} from './groups/entry';
import type {RouteParams} from './groups/route';
import type {SettingsParams} from './groups/settings';
import type {SyncParams} from './groups/sync';
import type {TransferParams} from './groups/transfer';

export type TabParamList = {
  Home: undefined;
  Tree: {status?: ConditionStatus; focusSearch?: boolean} | undefined;
  Routes: undefined;
  Actions: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
} & AccountParams &
  ActionParams &
  AnalysisParams &
  AssetParams &
  AttentionParams &
  EntryParams &
  RouteParams &
  SettingsParams &
  SyncParams &
  TransferParams;

/** The screens of one feature, by route name. */
export type ScreenGroup<Params> = {
  [Name in keyof Params & keyof RootStackParamList]?: ComponentType<
    RootScreenProps<Name>
  >;
};

export type RootScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;

export type TabScreenProps<Name extends keyof TabParamList> =
  BottomTabScreenProps<TabParamList, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
