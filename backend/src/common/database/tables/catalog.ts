import type { Content, Crop, Rule, TaskTemplate } from '@ritumitra/domain';
import type { JsonColumn } from './columns';

export interface CatalogTables {
  crops: { id: string; sortOrder: number; definition: JsonColumn<Crop> };
  templates: { id: string; cropId: string; definition: JsonColumn<TaskTemplate> };
  rules: { id: string; cropId: string; definition: JsonColumn<Rule> };
  contentItems: Omit<Content, 'cropIds' | 'publishedAt'> & {
    cropIds: JsonColumn<string[]>;
    publishedAt: Date | null;
    createdAtMs: number;
  };
  /** A crop whose edited calendar has reached its plots up to `afterPlotId`. */
  calendarUpdates: { cropId: string; afterPlotId: string };
}
