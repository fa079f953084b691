import { zodResolver } from '@hookform/resolvers/zod';
import { displayName } from '@safety/core/accounts/api';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button, Card, Column, FormField, IconTile, Row, Text } from '@components/ui';
import { useSubmit } from '@hooks/useSubmit';
import { toast } from '@lib/toast';
import { updateProfile, useSession } from '@stores/session';

const resolver = zodResolver(z.object({ displayName }));

export function NameCard() {
  const { t } = useTranslation();
  const name = useSession(({ user }) => user?.displayName ?? '');
  const form = useForm({ resolver, values: { displayName: name } });
  const save = useSubmit(form, 'displayName', async (changes) => {
    await updateProfile(changes);
    form.reset(changes);
    toast.success(t('profile.nameSaved'));
  });
  return (
    <Card>
      <Row>
        <IconTile name="person" size={64} />
        <Column gap="xs" grow>
          <Text variant="title">{name || t('profile.noName')}</Text>
          <Text variant="small" tone="muted">
            {t('profile.anonymous')}
          </Text>
        </Column>
      </Row>
      <FormField
        control={form.control}
        name="displayName"
        label={t('profile.displayName')}
        hint={t('profile.displayNameHint')}
        autoCapitalize="words"
        onSubmitEditing={save.run}
      />
      {form.formState.isDirty && <Button label={t('common.save')} busy={save.busy} onPress={save.run} />}
    </Card>
  );
}
