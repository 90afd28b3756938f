import type {ManagedUser} from '../../domain/accounts';
import {ChangePasswordScreen} from '../../screens/accounts/ChangePasswordScreen';
import {InviteUserScreen} from '../../screens/accounts/InviteUserScreen';
import {SiteFormScreen} from '../../screens/accounts/SiteFormScreen';
import {SiteListScreen} from '../../screens/accounts/SiteListScreen';
import {UserFormScreen} from '../../screens/accounts/UserFormScreen';
import {UserListScreen} from '../../screens/accounts/UserListScreen';
import type {ScreenGroup} from '../types';

export type AccountParams = {
  Users: undefined;
  InviteUser: {listedEmails: string[]};
  UserForm: {user: ManagedUser};
  Sites: undefined;
  SiteForm: {siteId?: string};
  ChangePassword: undefined;
};

export const ACCOUNT_SCREENS: ScreenGroup<AccountParams> = {
  Users: UserListScreen,
  InviteUser: InviteUserScreen,
  UserForm: UserFormScreen,
  Sites: SiteListScreen,
  SiteForm: SiteFormScreen,
  ChangePassword: ChangePasswordScreen,
};
