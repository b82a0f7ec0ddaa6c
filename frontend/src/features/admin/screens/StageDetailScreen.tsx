import { useTranslation } from 'react-i18next';
import { ActionButton, ConfirmedAction, NotFoundView, ScreenFrame } from '../../../components/ui';
import type { ScreenProps } from '../../../navigation/routes';
import { QueryContent } from '../components/QueryContent';
import { StageHero } from '../components/StageHero';
import { StageRules } from '../components/StageRules';
import { StageTemplates } from '../components/StageTemplates';
import { REFETCH_ON_MOUNT } from '../store/adminApi';
import { catalogAdminApi } from '../store/catalogAdminApi';

export function StageDetailScreen({ navigation, route }: ScreenProps<'StageDetail'>) {
  const { cropId, stageKey } = route.params;
  const { t } = useTranslation();
  const query = catalogAdminApi.useGetCatalogCropQuery(cropId, REFETCH_ON_MOUNT);
  const [deleteStage] = catalogAdminApi.useDeleteStageMutation();

  return (
    <ScreenFrame title={t('terms.stage')}>
      <QueryContent query={query}>
        {(crop) => {
          const stage = crop.stages.find(({ key }) => key === stageKey);
          if (!stage) return <NotFoundView />;
          return (
            <>
              <StageHero crop={crop} stageKey={stageKey}>
                <ActionButton
                  variant="outlined"
                  icon="pencil-outline"
                  label={t('admin.stage.edit')}
                  onPress={() => navigation.navigate('StageForm', { crop, stage })}
                />
              </StageHero>
              <StageRules crop={crop} stageKey={stageKey} />
              <StageTemplates crop={crop} stage={stage} />
              {crop.stages.length > 1 && (
                <ConfirmedAction
                  label={t('admin.stage.delete')}
                  message={t('admin.stage.deleteMessage')}
                  action={() => deleteStage({ cropId, key: stageKey }).unwrap()}
                  onDone={() => navigation.goBack()}
                />
              )}
            </>
          );
        }}
      </QueryContent>
    </ScreenFrame>
  );
}
