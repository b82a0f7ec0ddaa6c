import { useNavigation } from '@react-navigation/native';
import type { CatalogCrop, Rule } from '@ritumitra/domain';
import sortBy from 'lodash/sortBy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, ActionSheet, RowGroup, SectionHeading } from '../../../components/ui';
import { buildRuleDrafts } from '../forms/ruleDrafts';
import { RuleRow } from './RuleRow';

export function StageRules({ crop, stageKey }: { crop: CatalogCrop; stageKey: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [drafts, setDrafts] = useState<Rule[] | null>(null);
  const rules = sortBy(
    crop.rules.filter((rule) => rule.stageKey === stageKey),
    'type',
  );

  function openRule(rule: Rule): void {
    setDrafts(null);
    navigation.navigate('RuleForm', { crop, rule });
  }

  return (
    <>
      <SectionHeading icon="bell-ring-outline" title={t('alerts.title')} />
      <RowGroup>
        {rules.map((rule) => (
          <RuleRow key={rule.id} rule={rule} onPress={() => openRule(rule)} />
        ))}
      </RowGroup>
      <ActionButton
        variant="outlined"
        icon="plus"
        label={t('admin.rule.add')}
        onPress={() => setDrafts(buildRuleDrafts(crop, stageKey))}
      />
      {drafts && (
        <ActionSheet title={t('admin.rule.add')} onClose={() => setDrafts(null)}>
          <RowGroup>
            {drafts.map((rule) => (
              <RuleRow key={rule.id} isDraft rule={rule} onPress={() => openRule(rule)} />
            ))}
          </RowGroup>
        </ActionSheet>
      )}
    </>
  );
}
