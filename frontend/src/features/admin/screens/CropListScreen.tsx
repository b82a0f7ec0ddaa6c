import { useNavigation } from '@react-navigation/native';
import { getCropEndDay, localizeText } from '@ritumitra/domain';
import { useTranslation } from 'react-i18next';
import {
  ActionButton,
  CropIllustration,
  ListRow,
  RowGroup,
  ScreenFrame,
} from '../../../components/ui';
import { useLanguage } from '../../../i18n';
import { cropsApi } from '../../../store';
import { QueryContent } from '../components/QueryContent';

export function CropListScreen() {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const query = cropsApi.useGetCropsQuery();

  return (
    <ScreenFrame
      title={t('admin.tabs.crops')}
      hasBackButton={false}
      footer={
        <ActionButton
          icon="plus"
          label={t('admin.crop.add')}
          onPress={() => navigation.navigate('CropForm')}
        />
      }
    >
      <QueryContent query={query}>
        {(crops) => (
          <RowGroup>
            {crops.map((crop) => (
              <ListRow
                key={crop.id}
                title={localizeText(crop.names, language)}
                subtitle={`${t('units.days', { count: getCropEndDay(crop) })} · ${t('calendar.taskCount', { count: crop.templates.length })}`}
                leading={<CropIllustration cropId={crop.id} />}
                onPress={() => navigation.navigate('CropDetail', { cropId: crop.id })}
              />
            ))}
          </RowGroup>
        )}
      </QueryContent>
    </ScreenFrame>
  );
}
