import orderBy from 'lodash/orderBy.js';
import { localizeText } from '../localization';
import { formatNumber } from '../numbers';
import type { NutrientDose, NutritionInputs } from '../schemas/calculationInputs';
import type { Language } from '../schemas/common';
import type { AlertReason, AlertWording } from './alertWording';
import { formatCount, formatMessage } from './formatMessage';

const NUTRIENTS = ['nitrogen', 'phosphorus', 'potassium'] as const;
/** A smaller amount is weighed, so it is given in kilograms alone. */
const MIN_BAG_COUNT = 0.25;

type ProductAmount = NutrientDose['products'][number];

/** Returns one sentence on the nutrients and one per product, the largest amount first. */
export function describeNutrientDose(dose: NutrientDose, language: Language) {
  const nutrients = NUTRIENTS.filter((nutrient) => dose.nutrientsKg[nutrient] > 0)
    .map((nutrient) =>
      formatMessage(language, nutrient, { kg: formatKilograms(dose.nutrientsKg[nutrient]) }),
    )
    .join(', ');
  const products = orderBy(dose.products, 'kg', 'desc');
  return {
    nutrientText: formatMessage(language, 'nutrientReason', { nutrients }),
    productTitles: products.map((amount) =>
      formatMessage(language, 'productTitle', formatAmount(amount, language)),
    ),
    productTexts: products.map((amount) =>
      formatMessage(
        language,
        amount.bagCount < MIN_BAG_COUNT ? 'productAction' : 'productBagsAction',
        formatAmount(amount, language),
      ),
    ),
  };
}

export function describeNutrition(inputs: NutritionInputs, language: Language): AlertWording {
  const stage = localizeText(inputs.stageNames, language);
  const { nutrientText, productTexts } = describeNutrientDose(inputs.dose, language);
  const reasons: AlertReason[] = [
    { topic: 'stage', text: formatMessage(language, 'stageReason', { stage }) },
    { topic: 'nutrients', text: nutrientText },
  ];
  if (inputs.hasSoilRatings) {
    reasons.push({ topic: 'soil', text: formatMessage(language, 'soilCardReason', {}) });
  }
  const actions = [...productTexts, localizeText(inputs.actionText, language)];
  if (inputs.isHeavyRainAhead) {
    actions.unshift(formatMessage(language, 'delayFertiliserAction', {}));
  }
  return { title: formatTitle(inputs, language), summary: stage, reasons, actions };
}

function formatTitle({ dose, isHeavyRainAhead }: NutritionInputs, language: Language): string {
  if (isHeavyRainAhead) return formatMessage(language, 'delayFertiliserTitle', {});
  const [amount, ...otherAmounts] = dose.products;
  return amount && otherAmounts.length === 0
    ? formatMessage(language, 'productTitle', formatAmount(amount, language))
    : formatMessage(language, 'fertiliserTitle', {});
}

function formatAmount({ product, kg, bagCount }: ProductAmount, language: Language) {
  return {
    product: formatMessage(language, product, {}),
    kg: formatKilograms(kg),
    bags: formatCount(language, 'bags', bagCount),
  };
}

function formatKilograms(kg: number): string {
  return formatNumber(kg, kg < 10 ? 1 : 0);
}
