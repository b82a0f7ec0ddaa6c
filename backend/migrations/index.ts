import type { Migration } from 'kysely';
import * as accounts from './001_accounts';
import * as operations from './002_operations';
import * as catalog from './003_catalog';
import * as farmRecords from './004_farm_records';
import * as stations from './005_stations';
import * as forecasts from './006_forecasts';
import * as alerts from './007_alerts';
import * as questions from './008_questions';
import * as discardedText from './009_discarded_text';
import * as searchTerms from './010_search_terms';
import * as alertTexts from './011_alert_texts';
import * as notificationTitle from './012_notification_title';

/** Applied in key order. A released migration is never edited: add another. */
export const MIGRATIONS: Record<string, Migration> = {
  '001_accounts': accounts,
  '002_operations': operations,
  '003_catalog': catalog,
  '004_farm_records': farmRecords,
  '005_stations': stations,
  '006_forecasts': forecasts,
  '007_alerts': alerts,
  '008_questions': questions,
  '009_discarded_text': discardedText,
  '010_search_terms': searchTerms,
  '011_alert_texts': alertTexts,
  '012_notification_title': notificationTitle,
};
