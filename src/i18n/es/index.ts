import account from './account.json';
import common from './common.json';
import convert from './convert.json';
import diagnostics from './diagnostics.json';
import errors from './errors.json';
import explanation from './explanation.json';
import formulaSettings from './formulaSettings.json';
import history from './history.json';
import notes from './notes.json';
import paywall from './paywall.json';
import result from './result.json';
import settings from './settings.json';
import share from './share.json';

export const es = {
  account,
  common,
  convert,
  diagnostics,
  errors,
  explanation,
  formulaSettings,
  history,
  notes,
  paywall,
  result,
  settings,
  share,
};
