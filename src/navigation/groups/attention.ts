import {AttentionScreen} from '../../screens/attention/AttentionScreen';
import type {ScreenGroup} from '../types';

export type AttentionParams = {
  Attention: undefined;
};

export const ATTENTION_SCREENS: ScreenGroup<AttentionParams> = {
  Attention: AttentionScreen,
};
