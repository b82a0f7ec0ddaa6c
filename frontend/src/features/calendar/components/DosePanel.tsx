import { describeNutrientDose, type NutrientDose } from '@ritumitra/domain';
import { useTranslation } from 'react-i18next';
import { Icon, Panel, Row, Separator, StatusBanner, ThemedText } from '../../../components/ui';
import { useLanguage } from '../../../i18n';

export function DosePanel({ dose }: { dose: NutrientDose }) {
  const { t } = useTranslation();
  const { nutrientText, productTexts } = describeNutrientDose(dose, useLanguage());
  if (productTexts.length === 0)
    return <StatusBanner tone="nutrition" icon="information" message={t('task.noDose')} />;

  return (
    <Panel>
      <ThemedText bold color="nutrition" role="heading" aria-level={2}>
        {t('task.dose')}
      </ThemedText>
      {productTexts.map((productText) => (
        <Row key={productText}>
          <Icon name="sack" color="nutrition" size={24} />
          <ThemedText bold>{productText}</ThemedText>
        </Row>
      ))}
      <Separator />
      <ThemedText size="label" color="secondary">
        {nutrientText}
      </ThemedText>
    </Panel>
  );
}
