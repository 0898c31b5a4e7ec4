export { LanguageSection } from '../components/LanguageSection';
export { showTranslation } from '../components/TranslationSheet';
