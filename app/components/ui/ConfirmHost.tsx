import { useTranslation } from 'react-i18next';

import { useQuestion } from '@lib/confirm';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

/** Shows the question that `confirm` asks. */
export function ConfirmHost() {
  const { t } = useTranslation();
  const question = useQuestion(({ open }) => open);
  if (!question) return null;
  const decline = () => question.answer(false);
  const buttons = (
    <>
      <Button
        label={question.action}
        kind={question.destructive ? 'danger' : 'primary'}
        onPress={() => question.answer(true)}
      />
      <Button label={t('common.cancel')} kind="secondary" onPress={decline} />
    </>
  );
  return (
    <Sheet title={question.title} onClose={decline} footer={buttons}>
      <Text tone="muted">{question.body}</Text>
    </Sheet>
  );
}
