import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Column, IconTile, Screen, Text } from '@components/ui';
import { useAction } from '@hooks/useAction';
import { space } from '@lib/theme/tokens';
import { askToNotify } from '@stores/announcements';
import { requestLocation } from '@stores/position';
import { usePreferences } from '@stores/preferences';

const STEPS = {
  location: { icon: 'my-location', ask: requestLocation },
  notifications: { icon: 'notifications-active', ask: askToNotify },
} as const;

function PermissionStep({ name, onDone }: { name: keyof typeof STEPS; onDone(): void }) {
  const { t } = useTranslation();
  const allow = useAction(() => STEPS[name].ask().finally(onDone));
  const footer = (
    <>
      <Button large label={t(`onboarding.${name}Allow`)} busy={allow.busy} onPress={allow.run} />
      <Button kind="plain" label={t('onboarding.skip')} onPress={onDone} />
    </>
  );
  return (
    <Screen hideOffline footer={footer}>
      <Column gap="lg" style={styles.centered}>
        <IconTile name={STEPS[name].icon} size={96} />
        <Text variant="display" role="heading" center>
          {t(`onboarding.${name}Title`)}
        </Text>
        <Text tone="muted" center>
          {t(`onboarding.${name}Body`)}
        </Text>
      </Column>
    </Screen>
  );
}

export function PermissionsScreen() {
  const [locationAsked, setLocationAsked] = useState(false);
  return locationAsked ? (
    <PermissionStep
      key="notifications"
      name="notifications"
      onDone={() => usePreferences.setState({ permissionsAsked: true })}
    />
  ) : (
    <PermissionStep key="location" name="location" onDone={() => setLocationAsked(true)} />
  );
}

const styles = StyleSheet.create({
  centered: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.sm },
});
