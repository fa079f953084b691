import common from '../../locales/en/common.json';
import map from '../../locales/en/map.json';
import report from '../../locales/en/report.json';
import incident from '../../locales/en/incident.json';
import alerts from '../../locales/en/alerts.json';
import circles from '../../locales/en/circles.json';
import chat from '../../locales/en/chat.json';
import sos from '../../locales/en/sos.json';
import driving from '../../locales/en/driving.json';
import nearby from '../../locales/en/nearby.json';

const en = {
  ...common,
  ...map,
  ...report,
  ...incident,
  ...alerts,
  ...circles,
  ...chat,
  ...sos,
  ...driving,
  ...nearby,
  errors: {
    ...common.errors,
    ...map.errors,
    ...report.errors,
    ...incident.errors,
    ...alerts.errors,
    ...circles.errors,
    ...chat.errors,
    ...sos.errors,
    ...driving.errors,
    ...nearby.errors,
  },
};

export const translations = { en };
