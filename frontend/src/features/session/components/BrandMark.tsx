import { useTranslation } from 'react-i18next';
import { Column, Illustration, ThemedText } from '../../../components/ui';
import { spacing } from '../../../theme';

export function BrandMark() {
  const { t } = useTranslation();
  return (
    <Column align="center" style={{ paddingVertical: spacing.lg }}>
      <Illustration name="logo" size={96} />
      <ThemedText size="metric" bold color="primary" role="heading">
        {t('common.appName')}
      </ThemedText>
      <ThemedText color="secondary" align="center">
        {t('session.tagline')}
      </ThemedText>
    </Column>
  );
}
