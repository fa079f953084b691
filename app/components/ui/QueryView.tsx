import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError, isRefusal } from '@lib/api/errors';
import { describeError } from '@lib/i18n/errors';

import { LoadingRows } from './LoadingRows';
import { StateMessage } from './StateMessage';

interface Props<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error'> & { refetch(): unknown };
  children(data: Data): ReactNode;
}

/** Loading, error and offline states around server data. Old data stays, unless the server now refuses it. */
export function QueryView<Data>({ query: { data, error, refetch }, children }: Props<Data>) {
  const { t } = useTranslation();
  if (data !== undefined && !isRefusal(error)) return children(data);
  if (!error) return <LoadingRows />;
  const offline = error instanceof ApiError && error.status === 0;
  return (
    <StateMessage
      icon={offline ? 'cloud-off' : 'error-outline'}
      title={t(offline ? 'common.offlineTitle' : 'common.loadFailed')}
      body={describeError(error)}
      action={{ label: t('common.retry'), onPress: refetch }}
    />
  );
}
