import type { TaskCategory, TaskTemplate } from '@ritumitra/domain';
import type { IconStyle } from '../../components/ui';

export const TASK_CATEGORY_STYLES: Record<TaskCategory, IconStyle> = {
  sowing: { icon: 'sprout', tone: 'primary' },
  intercultural: { icon: 'grass', tone: 'primary' },
  nutrient: { icon: 'sack', tone: 'nutrition' },
  irrigation: { icon: 'water', tone: 'water' },
  disease: { icon: 'magnify', tone: 'danger' },
  pest: { icon: 'bug', tone: 'danger' },
  harvest: { icon: 'sickle', tone: 'caution' },
};

const UNCATEGORIZED_STYLE: IconStyle = { icon: 'clipboard-text', tone: 'primary' };

export function getTaskStyle(template: TaskTemplate | undefined): IconStyle {
  return template ? TASK_CATEGORY_STYLES[template.category] : UNCATEGORIZED_STYLE;
}
