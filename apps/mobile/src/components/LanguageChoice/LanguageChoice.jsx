import { useTranslation } from 'react-i18next';
import { chooseLanguage, LANGUAGES } from '../../i18n';
import { Chip } from '../Choice/Choice';
import { Row } from '../Stack/Stack';

/** Each language is named in itself, so it can be found whichever one is showing. */
export default function LanguageChoice() {
  const { t, i18n } = useTranslation();
  return (
    <Row wrap role="radiogroup" aria-label={t('settings.language')}>
      {LANGUAGES.map((language) => (
        <Chip
          key={language}
          label={t('settings.languageName', { lng: language })}
          selected={language === i18n.language}
          onPress={() => chooseLanguage(language)}
        />
      ))}
    </Row>
  );
}
