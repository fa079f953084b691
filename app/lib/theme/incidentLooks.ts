import type { IncidentType } from '@safety/core/incidents/model';

import type { IconName } from './icons';

interface IncidentLook {
  /** Objects and places only: no icon pictures a culprit. */
  icon: IconName;
  /** Pins and card edges. It carries a white glyph. */
  fill: string;
  /** Text and icons on each scheme's surfaces. */
  dark: string;
  light: string;
}

export const incidentLooks: Record<IncidentType, IncidentLook> = {
  theft: { icon: 'shopping-bag', fill: '#DC2626', dark: '#F87171', light: '#A61B1B' },
  breakin: { icon: 'home', fill: '#7C3AED', dark: '#A78BFA', light: '#6D28D9' },
  suspicious: { icon: 'visibility', fill: '#0F766E', dark: '#2DD4BF', light: '#115E59' },
  accident: { icon: 'car-crash', fill: '#C2410C', dark: '#FB923C', light: '#9A3412' },
  road_closure: { icon: 'do-not-disturb-on', fill: '#0369A1', dark: '#38BDF8', light: '#075985' },
  other: { icon: 'info', fill: '#52525B', dark: '#A1A1AA', light: '#52525B' },
};
