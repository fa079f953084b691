import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';

import { Banner, Button, Column, IconTile, Row, Screen, Text } from '@components/ui';
import { currentLanguage, languageNames } from '@lib/i18n';
import type { ScreenProps } from '@lib/navigation/routes';
import { radius } from '@lib/theme/tokens';
import { useSession } from '@stores/session';

const PROMISES = [
  ['report', 'add-location-alt'],
  ['alerts', 'notifications-active'],
  ['sos', 'emergency'],
] as const;

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const { t } = useTranslation();
  const expired = useSession((session) => session.expired);
  const footer = (
    <>
      <Button
        large
        label={t(expired ? 'onboarding.signIn' : 'onboarding.start')}
        onPress={() => navigation.navigate('SignIn')}
      />
      <Button
        kind="plainDanger"
        icon="emergency"
        label={t('onboarding.emergency')}
        onPress={() => navigation.navigate('Emergency')}
      />
    </>
  );
  return (
    <Screen hideOffline footer={footer}>
      <Row style={styles.top}>
        <Image alt="" source={require('../assets/logo.png')} style={styles.logo} />
        <Button
          kind="secondary"
          icon="language"
          label={languageNames[currentLanguage()]}
          onPress={() => navigation.navigate('Language')}
          style={styles.language}
        />
      </Row>
      {expired && <Banner tone="info" text={t('onboarding.sessionEnded')} />}
      <Column gap="lg" style={styles.pitch}>
        <Text variant="display" role="heading">
          {t('common.appName')}
        </Text>
        {PROMISES.map(([name, icon]) => (
          <Row key={name}>
            <IconTile name={icon} />
            <Column gap="none" grow>
              <Text variant="strong">{t(`onboarding.${name}Title`)}</Text>
              <Text variant="small" tone="muted">
                {t(`onboarding.${name}Body`)}
              </Text>
            </Column>
          </Row>
        ))}
      </Column>
      <Banner icon="warning-amber" text={t('onboarding.notice')} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: { justifyContent: 'space-between' },
  logo: { width: 48, height: 48, borderRadius: radius.card },
  language: { flexShrink: 1 },
  pitch: { flexGrow: 1, justifyContent: 'center' },
});
