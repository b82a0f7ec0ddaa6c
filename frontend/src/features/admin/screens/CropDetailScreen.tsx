import { getCropEndDay, localizeText, MAX_STAGES_PER_CROP } from '@ritumitra/domain';
import { useTranslation } from 'react-i18next';
import {
  ActionButton,
  ConfirmedAction,
  CropIllustration,
  HeroPanel,
  IconTile,
  Illustration,
  ListRow,
  RowGroup,
  ScreenFrame,
  SectionHeading,
} from '../../../components/ui';
import { useLanguage } from '../../../i18n';
import type { ScreenProps } from '../../../navigation/routes';
import { QueryContent } from '../components/QueryContent';
import { REFETCH_ON_MOUNT } from '../store/adminApi';
import { catalogAdminApi } from '../store/catalogAdminApi';

export function CropDetailScreen({ navigation, route }: ScreenProps<'CropDetail'>) {
  const { cropId } = route.params;
  const { t } = useTranslation();
  const language = useLanguage();
  const query = catalogAdminApi.useGetCatalogCropQuery(cropId, REFETCH_ON_MOUNT);
  const [deleteCrop] = catalogAdminApi.useDeleteCropMutation();

  return (
    <ScreenFrame title={t('terms.crop')}>
      <QueryContent query={query}>
        {(crop) => (
          <>
            <HeroPanel
              picture={<CropIllustration cropId={cropId} size={56} />}
              title={localizeText(crop.names, language)}
              subtitle={t('units.days', { count: getCropEndDay(crop) })}
            >
              <ActionButton
                variant="outlined"
                icon="pencil-outline"
                label={t('admin.crop.edit')}
                onPress={() => navigation.navigate('CropForm', { crop })}
              />
            </HeroPanel>

            <SectionHeading icon="sprout" title={t('admin.stage.heading')} />
            <RowGroup>
              {crop.stages.map(({ key, names, illustration, startDay, endDay }) => {
                const count = crop.templates.filter(({ stageKey }) => stageKey === key).length;
                return (
                  <ListRow
                    key={key}
                    title={localizeText(names, language)}
                    subtitle={`${t('admin.stage.days', { startDay, endDay })} · ${t('calendar.taskCount', { count })}`}
                    leading={<Illustration name={`stage-${illustration}`} size={44} />}
                    onPress={() => navigation.navigate('StageDetail', { cropId, stageKey: key })}
                  />
                );
              })}
            </RowGroup>
            {crop.stages.length < MAX_STAGES_PER_CROP && (
              <ActionButton
                variant="outlined"
                icon="plus"
                label={t('admin.stage.add')}
                onPress={() => navigation.navigate('StageForm', { crop })}
              />
            )}

            <RowGroup>
              <ListRow
                title={t('admin.waterUse.title')}
                subtitle={t('admin.waterUse.hint')}
                leading={<IconTile icon="water" tone="water" />}
                onPress={() => navigation.navigate('WaterUseForm', { crop })}
              />
            </RowGroup>
            <ConfirmedAction
              label={t('admin.crop.delete')}
              message={t('admin.crop.deleteMessage')}
              action={() => deleteCrop(cropId).unwrap()}
              onDone={() => navigation.goBack()}
            />
          </>
        )}
      </QueryContent>
    </ScreenFrame>
  );
}
