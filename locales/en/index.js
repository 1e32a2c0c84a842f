// English strings: one file per feature, nested by screen.
import browse from './browse';
import common from './common';
import editors from './editors';
import poiDetail from './poiDetail';
import recordings from './recordings';
import scan from './scan';
import settings from './settings';

export default {
  ...common,
  ...browse,
  ...poiDetail,
  ...scan,
  ...editors,
  ...recordings,
  ...settings,
};
