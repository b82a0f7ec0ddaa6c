import type { Alert } from '@ritumitra/domain';
import { AlertCalculation } from './AlertCalculation';
import { AlertGuidance } from './AlertGuidance';
import { AlertHero } from './AlertHero';

/** The read-only body of an alert. It needs no stored plot, so it can show a sample. */
export function AlertExplanation({ alert }: { alert: Pick<Alert, 'calculationInputs'> }) {
  return (
    <>
      <AlertHero inputs={alert.calculationInputs} />
      <AlertGuidance alert={alert} />
      <AlertCalculation alert={alert} />
    </>
  );
}
