import {
  type Activity,
  formatNumber,
  formatRupees,
  INPUT_UNITS,
  type InputUnit,
  toRupees,
} from '@ritumitra/domain';
import type { TFunction } from 'i18next';

/** The API accepts any unit. One that the app does not know is shown as it was written. */
function isKnownUnit(unit: string | null): unit is InputUnit {
  return INPUT_UNITS.some((knownUnit) => knownUnit === unit);
}

export function formatUnit(unit: string | null, t: TFunction): string {
  return isKnownUnit(unit) ? t(`inputUnits.${unit}`) : (unit ?? '');
}

/** Returns "2 bags", or null for an activity without a quantity. */
export function formatQuantity(
  { inputQty, inputUnit }: Pick<Activity, 'inputQty' | 'inputUnit'>,
  t: TFunction,
): string | null {
  if (inputQty === null) return null;
  return isKnownUnit(inputUnit)
    ? t(`inputQuantities.${inputUnit}`, { count: inputQty })
    : `${formatNumber(inputQty, 2)} ${inputUnit ?? ''}`;
}

export function formatPaise(paise: number): string {
  return formatRupees(toRupees(paise));
}

export function formatShare(partPaise: number, totalPaise: number): string {
  return `${formatNumber((partPaise / totalPaise) * 100)}%`;
}
