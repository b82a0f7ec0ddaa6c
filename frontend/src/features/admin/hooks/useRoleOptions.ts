import type { Role } from '@ritumitra/domain';
import { useTranslation } from 'react-i18next';
import type { ChoiceOption, IconName } from '../../../components/ui';

export const ROLE_ICONS: Record<Role, IconName> = {
  expert: 'school-outline',
  admin: 'shield-account-outline',
  farmer: 'sprout-outline',
};

const LISTED_ROLES: Role[] = ['expert', 'admin', 'farmer'];

export function useRoleOptions(): ChoiceOption<Role>[] {
  const { t } = useTranslation();
  return LISTED_ROLES.map((role) => ({
    value: role,
    label: t(`roles.${role}`),
    icon: ROLE_ICONS[role],
  }));
}
