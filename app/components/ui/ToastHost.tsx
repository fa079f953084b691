import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { useColors } from '@hooks/useColors';
import { MAX_CONTENT_WIDTH, floatingShadow, radius, space } from '@lib/theme/tokens';
import type { ToastContent } from '@lib/toast';

import { Icon } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

function ToastCard({ title, body, icon, tone, color, onPress }: ToastContent) {
  const colors = useColors();
  const ink = color ?? colors[tone];
  const press = () => {
    Toast.hide();
    onPress?.();
  };
  return (
    <View role="alert" aria-live="polite" style={styles.frame}>
      <Touchable
        onPress={press}
        style={[styles.card, { backgroundColor: colors.raised, borderLeftColor: ink }]}
      >
        <Icon name={icon} color={ink} />
        <Column gap="none" grow>
          <Text variant="strong">{title}</Text>
          {Boolean(body) && (
            <Text variant="small" tone="muted" numberOfLines={3}>
              {body}
            </Text>
          )}
        </Column>
        {onPress && <Icon name="chevron-right" tone="muted" />}
      </Touchable>
    </View>
  );
}

// The library keeps a hidden toast mounted, where a screen reader would still find it.
const config: ToastConfig = {
  card: ({ props, isVisible }) => (isVisible ? <ToastCard {...(props as ToastContent)} /> : null),
};

export function ToastHost() {
  return <Toast config={config} topOffset={useSafeAreaInsets().top + space.lg} />;
}

const styles = StyleSheet.create({
  frame: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, paddingHorizontal: space.lg },
  card: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderLeftWidth: space.xs,
    borderRadius: radius.control,
    ...floatingShadow,
  },
});
