import type { Alert, AlertCause, IsoDate, LocalizedText, PushPayload } from '@ritumitra/domain';
import type { JsonColumn, SyncColumns } from './columns';

type PlainAlertField =
  'plotId' | 'type' | 'date' | 'severity' | 'dataSource' | 'quantity' | 'unit' | 'state';

export interface AlertTables {
  alerts: SyncColumns &
    Pick<Alert, PlainAlertField> & {
      /** Refers to `alertTexts`; `restoreAlertTexts` turns it into `CalculationInputs`. */
      calculationInputs: JsonColumn<object>;
      causes: JsonColumn<AlertCause[]>;
      fingerprint: string;
      createdAt: Date;
      resolvedAt: Date | null;
      lastNotifiedDate: IsoDate | null;
    };
  alertTexts: { id: string; translations: JsonColumn<LocalizedText> };
  notifications: {
    id: string;
    userId: string;
    targetKind: PushPayload['target']['kind'];
    targetId: string;
    /** An expert's reply. A notification of an alert is worded from the alert. */
    body: string;
    deliverAt: Date;
    sentAt: Date | null;
    /** The user's revision at delivery; with `id`, the poll cursor. */
    sentRevision: number | null;
  };
}
