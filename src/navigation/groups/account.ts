import type {ScreenGroup} from '../types';

export type AccountParams = {
  Users: undefined;
  Sites: undefined;
  SiteForm: {siteId?: string};
  ChangePassword: undefined;
};

export const ACCOUNT_SCREENS: ScreenGroup<AccountParams> = {};
