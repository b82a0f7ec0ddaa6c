import { getRuleSubject, type Rule, type TaskTemplate, validateRule } from '@ritumitra/domain';
import { ApiError } from '../../common/apiError';
import type { ServerContext } from '../../common/context';
import { findTranslations } from '../content';
import { editCrop } from './cropService';
import { findDefinitionCropId } from './repository';

function excludeId<Item extends { id: string }>(items: Item[], id: string): Item[] {
  return items.filter((item) => item.id !== id);
}

export async function saveTemplate(context: ServerContext, template: TaskTemplate): Promise<void> {
  if (template.guidanceId !== null) await assertGuidanceExists(context, template.guidanceId);
  await editCrop(context, template.cropId, (crop) => ({
    ...crop,
    templates: [...excludeId(crop.templates, template.id), template],
  }));
}

export async function deleteTemplate(context: ServerContext, id: string): Promise<void> {
  const cropId = await findDefinitionCropId(context.database, 'templates', id);
  if (cropId === undefined) return;
  await editCrop(context, cropId, (crop) => ({
    ...crop,
    templates: excludeId(crop.templates, id),
  }));
}

export async function saveRule(context: ServerContext, rule: Rule): Promise<void> {
  const [problem] = validateRule(rule);
  if (problem) {
    const code = problem.field === 'quantityFormula' ? 'invalid_formula' : 'validation_failed';
    throw new ApiError(code, `${problem.field}: ${problem.message}`);
  }
  await editCrop(context, rule.cropId, (crop) => {
    const otherRules = excludeId(crop.rules, rule.id);
    const subject = getRuleSubject(rule);
    if (
      otherRules.some(
        (other) => other.stageKey === rule.stageKey && getRuleSubject(other) === subject,
      )
    ) {
      throw new ApiError(
        'already_exists',
        `stageKey: "${rule.stageKey}" already has a rule for ${subject}`,
      );
    }
    return { ...crop, rules: [...otherRules, rule] };
  });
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
