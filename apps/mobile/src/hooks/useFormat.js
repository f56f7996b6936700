import { useTranslation } from 'react-i18next';
import { formatters } from '../i18n/format';

/** The formatters of `i18n/format.js` in the current language. */
export const useFormat = () => formatters[useTranslation().i18n.language];
