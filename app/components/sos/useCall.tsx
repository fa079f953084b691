import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@components/ui';
import { openDialer } from '@lib/device/dialer';

/** Opens the dialer, and remembers the number when the device has none, as on many tablets. */
export function useCall() {
  const [failedNumber, setFailedNumber] = useState<string | null>(null);
  function call(number: string): void {
    setFailedNumber(null);
    openDialer(number).catch(() => setFailedNumber(number));
  }
  return { call, failedNumber };
}

/** Stays on screen, unlike a toast, while the person finds another phone. */
export function CallFailedBanner({ number }: { number: string | null }) {
  const { t } = useTranslation();
  return number === null ? null : <Banner tone="danger" text={t('sos.dialFailed', { number })} />;
}
