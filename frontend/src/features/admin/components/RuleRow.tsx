import { formatNumber, type Language, localizeText, type Rule } from '@ritumitra/domain';
import type { TFunction } from 'i18next';
import mapValues from 'lodash/mapValues';
import { useTranslation } from 'react-i18next';
import { IconTile, ListRow } from '../../../components/ui';
import { useLanguage } from '../../../i18n';
import { ALERT_TYPE_STYLES } from '../../alerts';

interface RuleRowProps {
  rule: Rule;
  /** True for a rule that is offered for adding, whose thresholds are not chosen yet. */
  isDraft?: boolean;
  onPress: () => void;
}

export function RuleRow({ rule, isDraft = false, onPress }: RuleRowProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { icon, tone } = ALERT_TYPE_STYLES[rule.type];
  const isDisease = rule.type === 'pest' && rule.condition.trigger === 'leaf_wetness';
  return (
    <ListRow
      title={getRuleName(rule, language, t)}
      subtitle={isDraft ? undefined : describeThresholds(rule, t)}
      leading={<IconTile icon={isDisease ? 'leaf' : icon} tone={tone} />}
      onPress={onPress}
    />
  );
}

export function getRuleName(rule: Rule, language: Language, t: TFunction): string {
  if (rule.type === 'irrigation') return t('alertTypes.irrigation');
  if (rule.type === 'nutrition') return t('admin.rule.kinds.nutrition');
  return (
    localizeText(rule.condition.names, language) || t(`admin.rule.kinds.${rule.condition.trigger}`)
  );
}

function describeThresholds({ type, condition }: Rule, t: TFunction): string {
  if (type === 'irrigation') {
    return t('admin.rule.irrigationSummary', { refillPointPct: condition.refillPointPct });
  }
  if (type === 'nutrition') {
    return t(
      'admin.rule.nutritionSummary',
      mapValues(condition.irrigatedKgPerAcre, (rate) => formatNumber(rate, 1)),
    );
  }
  if (condition.trigger === 'stage_start') return t('admin.rule.insectSummary');
  const { minWetHours, minTempC, maxTempC } = condition;
  return t('admin.rule.diseaseSummary', { minWetHours, minTempC, maxTempC });
}
