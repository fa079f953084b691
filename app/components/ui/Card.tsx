import { Card as KitCard } from '@rneui/themed';
import type { ReactNode } from 'react';

import type { IconName } from '@lib/theme/icons';

import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

interface Props {
  title?: string;
  icon?: IconName;
  children: ReactNode;
}

export function Card({ title, icon, children }: Props) {
  return (
    <KitCard>
      {title !== undefined && (
        <Row gap="sm">
          {icon && <Icon name={icon} size={20} tone="accent" />}
          <Text variant="heading" role="heading">
            {title}
          </Text>
        </Row>
      )}
      {children}
    </KitCard>
  );
}
