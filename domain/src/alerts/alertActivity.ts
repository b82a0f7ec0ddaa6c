import { sumProductKg } from '../nutrition';
import type { ActivityInput } from '../schemas/activity';
import type { Alert } from '../schemas/alert';
import type { IsoDate } from '../schemas/common';
import { getAlertActivityId } from './alertIds';

/** Returns the activity that Done on `date` logs, or null when the alert asks for no dose. */
export function buildAlertActivity(
  alert: Pick<Alert, 'id' | 'plotId' | 'calculationInputs'>,
  date: IsoDate,
): (ActivityInput & { id: string }) | null {
  const inputs = alert.calculationInputs;
  const activity = {
    id: getAlertActivityId(alert.id),
    plotId: alert.plotId,
    date,
    notes: '',
    cost: 0,
    isFinalHarvest: true,
  };
  switch (inputs.kind) {
    case 'soil_sensor':
    case 'water_balance':
      return { ...activity, type: 'irrigation', inputQty: inputs.dose.litres, inputUnit: 'L' };
    case 'nutrition':
      return {
        ...activity,
        type: 'fertilising',
        inputQty: sumProductKg(inputs.dose),
        inputUnit: 'kg',
      };
    default:
      return null;
  }
}
