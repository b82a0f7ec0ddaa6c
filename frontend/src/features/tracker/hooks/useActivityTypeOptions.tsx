import { type ActivityType, activityTypeSchema } from '@ritumitra/domain';
import { useTranslation } from 'react-i18next';
import { type ChoiceOption, Icon } from '../../../components/ui';
import { ACTIVITY_TYPE_STYLES } from '../activityStyles';

export function useActivityTypeOptions(): ChoiceOption<ActivityType>[] {
  const { t } = useTranslation();
  return activityTypeSchema.options.map((type) => {
    const { icon, tone } = ACTIVITY_TYPE_STYLES[type];
    return {
      value: type,
      label: t(`activityTypes.${type}`),
      picture: <Icon name={icon} color={tone} size={32} />,
    };
  });
}
