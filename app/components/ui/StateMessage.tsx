import { StyleSheet } from 'react-native';

import type { IconName } from '@lib/theme/icons';
import { space } from '@lib/theme/tokens';

import { Button } from './Button';
import { Icon } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  /** What to do next. */
  body?: string;
  action?: { label: string; onPress(): void };
}

/** An empty or failed screen. */
export function StateMessage({ icon, title, body, action }: Props) {
  return (
    <Column style={styles.centered}>
      <Icon name={icon} size={64} tone="muted" />
      <Text variant="title" role="heading" center>
        {title}
      </Text>
      {Boolean(body) && (
        <Text tone="muted" center>
          {body}
        </Text>
      )}
      {action && <Button label={action.label} onPress={action.onPress} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  centered: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.xxl },
});
