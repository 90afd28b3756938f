import auth from './auth.json';
import capture from './capture.json';
import common from './common.json';
import errors from './errors.json';
import home from './home.json';
import point from './point.json';
import sync from './sync.json';
import tree from './tree.json';

export const en = {
  auth,
  capture,
  common,
  errors,
  home,
  point,
  sync,
  tree,
};
