import { useTranslation } from 'react-i18next';
import { ProfileForm } from '../components/ProfileForm';

export function ProfileFormScreen() {
  const { t } = useTranslation();
  return <ProfileForm submitLabel={t('common.save')} />;
}
