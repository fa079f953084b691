import { HeaderHeightContext } from '@react-navigation/elements';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { CallFailedBanner, useCall } from '@components/sos/useCall';
import { Banner, Button, Column, Screen, Text } from '@components/ui';
import { useCountdown } from '@hooks/useCountdown';
import { useEmergencyNumber } from '@hooks/useEmergencyNumber';
import { hasDialer } from '@lib/device/dialer';
import { refreshPosition, requestLocation, usePosition } from '@stores/position';

import { CallCircle } from './sos/CallCircle';
import { countryName } from './sos/countryName';

const COUNTDOWN_SECONDS = 3;

export function SosScreen() {
  const { t, i18n } = useTranslation();
  const hasHeader = Boolean(useContext(HeaderHeightContext));
  const canAskLocation = usePosition(({ permission }) => permission === 'askable');
  const { country, source, confirmed, ...numbers } = useEmergencyNumber();
  const [service, setService] = useState<keyof typeof numbers>('general');
  const { call, failedNumber } = useCall();
  const { left, start, cancel } = useCountdown(COUNTDOWN_SECONDS, () => call(numbers[service]));
  const counting = left !== null;
  const number = counting ? numbers[service] : numbers.general;

  // A tab stays mounted, so leaving it has to stop the countdown.
  useFocusEffect(
    useCallback(() => {
      void refreshPosition();
      return cancel;
    }, [cancel]),
  );

  function begin(chosen: typeof service): void {
    setService(chosen);
    start();
    AccessibilityInfo.announceForAccessibility(
      t('sos.callHint', { number: numbers[chosen], seconds: COUNTDOWN_SECONDS }),
    );
  }

  const footer = counting && <Button large kind="secondary" label={t('common.cancel')} onPress={cancel} />;
  return (
    <Screen title={hasHeader ? undefined : t('titles.Sos')} hideOffline footer={footer}>
      <CallFailedBanner number={failedNumber} />
      <Column gap="lg" style={styles.middle}>
        <Column gap="xs">
          <Text variant="display" center>
            {counting ? t('sos.calling', { number }) : number}
          </Text>
          <Text variant="heading" center>
            {country ? countryName(country, i18n.language) : t('sos.countryUnknown')}
          </Text>
          {source && confirmed && (
            <Text variant="small" tone="muted" center>
              {t(`sos.source.${source}`)}
            </Text>
          )}
        </Column>
        <CallCircle secondsLeft={left} onPress={() => begin('general')} />
        <Text variant="small" tone="muted" center>
          {counting ? t('sos.confirmInDialer') : t('sos.callHint', { number, seconds: COUNTDOWN_SECONDS })}
        </Text>
      </Column>
      {!confirmed && <Banner text={t('sos.unconfirmed', { number })} />}
      {numbers.police !== numbers.general && (
        <Button
          kind="secondary"
          icon="local-police"
          label={t('sos.callPolice', { number: numbers.police })}
          disabled={counting}
          onPress={() => begin('police')}
        />
      )}
      {canAskLocation && (
        <Button
          kind="plain"
          label={t('sos.useLocation')}
          disabled={counting}
          onPress={() => void requestLocation()}
        />
      )}
      {!hasDialer && <Banner tone="info" text={t('sos.needsPhone', { number })} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ middle: { flexGrow: 1, justifyContent: 'center' } });
