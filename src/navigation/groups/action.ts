import {ActionDetailScreen} from '../../screens/actions/ActionDetailScreen';
import {ActionFormScreen} from '../../screens/actions/ActionFormScreen';
import {PhotoViewerScreen} from '../../screens/actions/PhotoViewerScreen';
import {ReadingPickerScreen} from '../../screens/actions/ReadingPickerScreen';
import type {ScreenGroup} from '../types';

export type ActionParams = {
  ActionDetail: {actionId: string; isAddingEvidence?: boolean};
  /** Edits `actionId`, or raises an action prefilled from the other ids. */
  ActionForm: {
    actionId?: string;
    assetId?: string;
    pointId?: string;
    readingId?: string;
    findingId?: string;
  };
  PhotoViewer: {actionId: string; evidenceId: string};
  /** Adds a reading to the action, or replaces `evidenceId` with it. */
  ReadingPicker: {actionId: string; evidenceId?: string};
};

export const ACTION_SCREENS: ScreenGroup<ActionParams> = {
  ActionDetail: ActionDetailScreen,
  ActionForm: ActionFormScreen,
  PhotoViewer: PhotoViewerScreen,
  ReadingPicker: ReadingPickerScreen,
};
