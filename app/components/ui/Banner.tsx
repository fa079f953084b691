import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@hooks/useColors';
import type { IconName } from '@lib/theme/icons';
import { radius, space, tint, type Tone } from '@lib/theme/tokens';
import { useConnection } from '@stores/live';

import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  text: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress(): void };
}

/** A standing notice. It is opaque, so it also reads over a map. */
export function Banner({ text, tone = 'warning', icon = 'info-outline', action }: Props) {
  const colors = useColors();
  return (
    <View role="status" aria-live="polite" style={[styles.shape, { backgroundColor: colors.background }]}>
      <View style={[styles.shape, { backgroundColor: tint(colors[tone]) }]}>
        <Row style={[styles.message, action && styles.aboveAction]}>
          <Icon name={icon} size={20} tone={tone} />
          <Text variant="small">{text}</Text>
        </Row>
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <Text variant="smallStrong" tone={tone}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

/** Shows itself while the server cannot be reached. */
export function OfflineBanner() {
  const { t } = useTranslation();
  const offline = useConnection(({ status }) => status === 'offline');
  return offline ? <Banner icon="cloud-off" text={t('common.offline')} /> : null;
}

const styles = StyleSheet.create({
  shape: { borderRadius: radius.card },
  message: { padding: space.md },
  aboveAction: { paddingBottom: 0 },
  action: { alignSelf: 'flex-end', justifyContent: 'center', paddingHorizontal: space.lg },
});
