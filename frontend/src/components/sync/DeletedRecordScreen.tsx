import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { NotFoundView, ScreenFrame } from '../ui';

/** Replaces the screen of a record that was deleted while it was open. */
export function DeletedRecordScreen({ title }: { title: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScreenFrame title={title}>
      <NotFoundView
        action={{ label: t('common.back'), icon: 'arrow-left', onPress: () => navigation.goBack() }}
      />
    </ScreenFrame>
  );
}
