import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Column, Row, Text } from '@components/ui';
import { useEmergencyNumber } from '@hooks/useEmergencyNumber';

import { CallFailedBanner, useCall } from './useCall';

/** A report reaches neighbors only, so the way to real help stays one tap away. */
export function EmergencyLine() {
  const { t } = useTranslation();
  const { general, confirmed } = useEmergencyNumber();
  const { call, failedNumber } = useCall();
  return (
    <Column gap="xs">
      <Row gap="sm">
        <Text variant="small" tone="muted" style={styles.notice}>
          {confirmed ? t('sos.notPolice') : t('sos.notPoliceUnconfirmed', { number: general })}
        </Text>
        <Button
          kind="plainDanger"
          icon="call"
          label={t('sos.callNumber', { number: general })}
          onPress={() => call(general)}
        />
      </Row>
      <CallFailedBanner number={failedNumber} />
    </Column>
  );
}

const styles = StyleSheet.create({ notice: { flex: 1 } });
