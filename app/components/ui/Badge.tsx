import { StyleSheet } from 'react-native';

import { useColors } from '@hooks/useColors';
import type { IconName } from '@lib/theme/icons';
import { radius, space, tint, type Tone } from '@lib/theme/tokens';

import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

export function Badge({ label, tone = 'muted', icon }: { label: string; tone?: Tone; icon?: IconName }) {
  const colors = useColors();
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: tint(colors[tone]) }]}>
      {icon && <Icon name={icon} size={14} tone={tone} />}
      <Text variant="captionStrong" tone={tone}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingVertical: space.xs,
    paddingHorizontal: space.sm,
    borderRadius: radius.badge,
  },
});
