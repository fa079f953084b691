import { Skeleton } from '@rneui/themed';
import { useTranslation } from 'react-i18next';

import { useColors } from '@hooks/useColors';
import { radius } from '@lib/theme/tokens';

import { Column } from './Stack';

export function LoadingRows() {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Column accessible role="progressbar" aria-label={t('common.loading')}>
      {[1, 2, 3].map((row) => (
        <Skeleton
          key={row}
          aria-hidden
          height={74}
          style={{ backgroundColor: colors.surface, borderRadius: radius.card }}
          skeletonStyle={{ backgroundColor: colors.raised }}
        />
      ))}
    </Column>
  );
}
