import { LANGUAGES } from '@safety/core/languages';
import { useTranslation } from 'react-i18next';

import { Card, Column, RadioRow, Screen } from '@components/ui';
import { languageNames } from '@lib/i18n';
import { goBack } from '@lib/navigation/links';
import { chooseLanguage } from '@stores/preferences';

export function LanguageScreen() {
  const { t, i18n } = useTranslation();
  return (
    <Screen hideOffline>
      <Card>
        <Column gap="none" role="radiogroup" aria-label={t('titles.Language')}>
          {LANGUAGES.map((language) => (
            <RadioRow
              key={language}
              label={languageNames[language]}
              selected={language === i18n.language}
              onPress={() => {
                chooseLanguage(language);
                goBack();
              }}
            />
          ))}
        </Column>
      </Card>
    </Screen>
  );
}
