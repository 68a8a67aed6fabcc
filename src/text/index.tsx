import { weakMapMemoize } from '@reduxjs/toolkit';
import type { i18n, TFunction } from 'i18next';
import { createContext, use, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { languageFor, type Language } from '../../locales';

interface Wording {
  t: TFunction;
  language: Language;
}

const WordingContext = createContext<Wording | null>(null);

/** Calls `useTranslation` once for the whole app: each call copies the i18next instance. */
export function TextProvider({
  translations,
  children,
}: {
  translations: i18n;
  children: ReactNode;
}) {
  const { t, i18n: current } = useTranslation(undefined, { i18n: translations });
  const language = languageFor(current.language);
  // Looking a label up costs as much as drawing it, so one without values is looked up once.
  const wording = useMemo(() => ({ t: weakMapMemoize(t), language }), [t, language]);
  return <WordingContext value={wording}>{children}</WordingContext>;
}

export const useText = () => use(WordingContext) as Wording;
