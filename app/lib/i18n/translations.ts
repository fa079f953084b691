import common from '../../locales/en/common.json';
import map from '../../locales/en/map.json';
import report from '../../locales/en/report.json';
import incident from '../../locales/en/incident.json';
import alerts from '../../locales/en/alerts.json';
import sos from '../../locales/en/sos.json';

const en = {
  ...common,
  ...map,
  ...report,
  ...incident,
  ...alerts,
  ...sos,
  errors: {
    ...common.errors,
    ...map.errors,
    ...report.errors,
    ...incident.errors,
    ...alerts.errors,
    ...sos.errors,
  },
};

export const translations = { en };
