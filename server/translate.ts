import type { TFunction } from 'i18next';
import { createTranslations, type Language } from '../locales';

const translations = createTranslations('en');

export const translatorFor = (language: Language): TFunction => translations.getFixedT(language);
