import { useTranslation } from 'react-i18next';

import { Button, Card, LinkRow } from '@components/ui';
import { useAction } from '@hooks/useAction';
import { confirm } from '@lib/confirm';
import { toast } from '@lib/toast';
import { deleteAccount, exportData, signOut } from '@stores/session';

export function AccountActions() {
  const { t } = useTranslation();
  const ask = (name: 'delete' | 'signOut') =>
    confirm({
      title: t(`profile.${name}Title`),
      body: t(`profile.${name}Body`),
      action: t(`profile.${name}`),
      destructive: true,
    });

  const exporting = useAction(exportData);
  const deleting = useAction(async () => {
    if (!(await ask('delete'))) return;
    await deleteAccount();
    toast.success(t('profile.deleted'));
  });
  const leaving = useAction(async () => (await ask('signOut')) && signOut());

  return (
    <>
      <Card title={t('profile.yourData')} icon="lock">
        <LinkRow
          icon="download"
          label={t('profile.export')}
          hint={t('profile.exportHint')}
          busy={exporting.busy}
          onPress={exporting.run}
        />
        <LinkRow
          icon="delete-forever"
          tone="danger"
          label={t('profile.delete')}
          hint={t('profile.deleteHint')}
          busy={deleting.busy}
          onPress={deleting.run}
        />
      </Card>
      <Button
        kind="plainDanger"
        icon="logout"
        label={t('profile.signOut')}
        busy={leaving.busy}
        onPress={leaving.run}
      />
    </>
  );
}
