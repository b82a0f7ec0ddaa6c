import { randomUUID } from 'node:crypto';
import {
  getRuleSubject,
  type Rule,
  type RuleInput,
  type TaskTemplate,
  type TemplateInput,
  validateRule,
} from '@ritumitra/domain';
import { ApiError } from '../../common/apiError';
import type { ServerContext } from '../../common/context';
import { getCrop } from '../catalog';
import { findTranslations } from '../content';
import { editCrop } from './cropService';
import { findDefinitionCropId } from './repository';

function excludeId<Item extends { id: string }>(items: Item[], id: string): Item[] {
  return items.filter((item) => item.id !== id);
}

export async function saveTemplate(
  context: ServerContext,
  input: TemplateInput,
): Promise<TaskTemplate> {
  const template = { ...input, id: input.id ?? randomUUID() };
  if (template.guidanceId !== null) await assertGuidanceExists(context, template.guidanceId);
  await editCrop(context, template.cropId, (crop) => ({
    ...crop,
    templates: [...excludeId(crop.templates, template.id), template],
  }));
  return template;
}

export async function deleteTemplate(context: ServerContext, id: string): Promise<void> {
  const cropId = await findDefinitionCropId(context.database, 'templates', id);
  if (cropId === undefined) return;
  await editCrop(context, cropId, (crop) => ({
    ...crop,
    templates: excludeId(crop.templates, id),
  }));
}

function findRuleOfSameSubject(rules: Rule[], rule: RuleInput): Rule | undefined {
  return rules.find(
    (other) => other.stageKey === rule.stageKey && getRuleSubject(other) === getRuleSubject(rule),
  );
}

/** A rule without an `id` replaces its stage's rule on the same subject, if there is one. */
async function chooseRuleId({ database }: ServerContext, input: RuleInput): Promise<string> {
  const { rules } = await getCrop(database, input.cropId);
  return findRuleOfSameSubject(rules, input)?.id ?? randomUUID();
}

export async function saveRule(context: ServerContext, input: RuleInput): Promise<Rule> {
  const rule = { ...input, id: input.id ?? (await chooseRuleId(context, input)) };
  const [problem] = validateRule(rule);
  if (problem) {
    const code = problem.field === 'quantityFormula' ? 'invalid_formula' : 'validation_failed';
    throw new ApiError(code, `${problem.field}: ${problem.message}`);
  }
  await editCrop(context, rule.cropId, (crop) => {
    const otherRules = excludeId(crop.rules, rule.id);
    if (findRuleOfSameSubject(otherRules, rule)) {
      throw new ApiError(
        'already_exists',
        `stageKey: "${rule.stageKey}" already has a rule for ${getRuleSubject(rule)}`,
      );
    }
    return { ...crop, rules: [...otherRules, rule] };
  });
  return rule;
}

export async function deleteRule(context: ServerContext, id: string): Promise<void> {
  const cropId = await findDefinitionCropId(context.database, 'rules', id);
  if (cropId === undefined) return;
  await editCrop(context, cropId, (crop) => ({ ...crop, rules: excludeId(crop.rules, id) }));
}

async function assertGuidanceExists(
  { database }: ServerContext,
  guidanceId: string,
): Promise<void> {
  const [item] = await findTranslations(database, [guidanceId]);
  if (item?.kind !== 'guidance') {
    throw new ApiError(
      'validation_failed',
      `guidanceId: no guidance has the translationGroupId "${guidanceId}"`,
    );
  }
}
