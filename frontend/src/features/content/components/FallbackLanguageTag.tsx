import { useTranslation } from 'react-i18next';
import { StatusTag } from '../../../components/ui';

export function FallbackLanguageTag() {
  const { t } = useTranslation();
  return <StatusTag icon="translate" tone="caution" label={t('content.notInYourLanguage')} />;
}
