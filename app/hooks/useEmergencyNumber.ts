import { chooseEmergencyNumber, countryAt, type EmergencyChoice } from '@safety/core/emergency/country';
import { useEffect, useMemo, useState } from 'react';

import { deviceRegion } from '@lib/device/locale';
import { simCountry } from '@lib/device/sim';
import { usePosition } from '@stores/position';

/** Answers at once with what is known, and corrects itself when a fix or the SIM's country arrives. */
export function useEmergencyNumber(): EmergencyChoice {
  const fix = usePosition((state) => state.fix);
  const gps = useMemo(() => (fix ? countryAt(fix) : undefined), [fix]);
  const [sim, setSim] = useState<string>();
  useEffect(() => {
    void simCountry().then(setSim);
  }, []);
  return chooseEmergencyNumber({ gps, sim, locale: deviceRegion() });
}
