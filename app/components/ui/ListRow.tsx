import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@hooks/useColors';
import type { IconName } from '@lib/theme/icons';
import { radius, space } from '@lib/theme/tokens';

import { Icon, IconTile } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  /** Of the edge and the icon. The default is the accent. */
  color?: string;
  title: string;
  badge?: ReactNode;
  body?: string;
  /** A last small line, such as time and place. */
  meta?: string;
  onPress?(): void;
  /** Controls under the row, outside its own touch area. */
  children?: ReactNode;
}

/** A card with a coloured edge: the row of every list. */
export function ListRow({ icon, color, title, badge, body, meta, onPress, children }: Props) {
  const colors = useColors();
  const ink = color ?? colors.accent;
  const content = (
    <Row style={styles.content}>
      <IconTile name={icon} color={ink} />
      <Column gap="xs" grow>
        <Row gap="sm" wrap>
          <Text variant="strong">{title}</Text>
          {badge}
        </Row>
        {Boolean(body) && (
          <Text variant="small" tone="muted" numberOfLines={2}>
            {body}
          </Text>
        )}
        {Boolean(meta) && (
          <Text variant="caption" tone="muted">
            {meta}
          </Text>
        )}
      </Column>
      {onPress && <Icon name="chevron-right" tone="muted" />}
    </Row>
  );
  return (
    <View
      style={[
        styles.card,
        { backgroundColor: colors.surface, borderColor: colors.border, borderLeftColor: ink },
      ]}
    >
      {onPress ? <Touchable onPress={() => onPress()}>{content}</Touchable> : content}
      {Boolean(children) && <View style={styles.controls}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderLeftWidth: space.xs, borderRadius: radius.card },
  content: { padding: space.md },
  controls: { padding: space.md, paddingTop: 0, gap: space.sm },
});
