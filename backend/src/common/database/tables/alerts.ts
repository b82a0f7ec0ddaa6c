import type { Alert, AlertCause, CalculationInputs, IsoDate, PushPayload } from '@ritumitra/domain';
import type { JsonColumn, SyncColumns } from './columns';

type PlainAlertField =
  'plotId' | 'type' | 'date' | 'severity' | 'dataSource' | 'quantity' | 'unit' | 'state';

export interface AlertTables {
  alerts: SyncColumns &
    Pick<Alert, PlainAlertField> & {
      calculationInputs: JsonColumn<CalculationInputs>;
      causes: JsonColumn<AlertCause[]>;
      fingerprint: string;
      createdAt: Date;
      resolvedAt: Date | null;
      lastNotifiedDate: IsoDate | null;
    };
  notifications: {
    id: string;
    userId: string;
    targetKind: PushPayload['target']['kind'];
    targetId: string;
    /** Worded at delivery. Until then `title` is empty, and `body` holds only an expert's reply. */
    title: string;
    body: string;
    deliverAt: Date;
    sentAt: Date | null;
    /** The user's revision at delivery; with `id`, the poll cursor. */
    sentRevision: number | null;
  };
}
