import type {ScreenGroup} from '../types';

export type ActionParams = {
  ActionDetail: {actionId: string};
  /** Edits `actionId`, or raises an action prefilled from the other ids. */
  ActionForm: {
    actionId?: string;
    assetId?: string;
    pointId?: string;
    readingId?: string;
    findingId?: string;
  };
};

export const ACTION_SCREENS: ScreenGroup<ActionParams> = {};
