import accounts from './accounts.json';
import actions from './actions.json';
import assets from './assets.json';
import attention from './attention.json';
import auth from './auth.json';
import capture from './capture.json';
import common from './common.json';
import entry from './entry.json';
import errors from './errors.json';
import findings from './findings.json';
import home from './home.json';
import point from './point.json';
import routes from './routes.json';
import settings from './settings.json';
import sync from './sync.json';
import transfer from './transfer.json';
import tree from './tree.json';

export const en = {
  accounts,
  actions,
  assets,
  attention,
  auth,
  capture,
  common,
  entry,
  errors,
  findings,
  home,
  point,
  routes,
  settings,
  sync,
  transfer,
  tree,
};
