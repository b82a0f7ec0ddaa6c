import { useNavigation } from '@react-navigation/native';
import {
  type CatalogCrop,
  type CropStage,
  localizeText,
  type TaskTemplate,
} from '@ritumitra/domain';
import sortBy from 'lodash/sortBy';
import { useTranslation } from 'react-i18next';
import {
  ActionButton,
  IconTile,
  ListRow,
  RowGroup,
  SectionHeading,
  ThemedText,
} from '../../../components/ui';
import { useLanguage } from '../../../i18n';
import { TASK_CATEGORY_STYLES } from '../../calendar';

export function StageTemplates({ crop, stage }: { crop: CatalogCrop; stage: CropStage }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const templates = sortBy(
    crop.templates.filter(({ stageKey }) => stageKey === stage.key),
    'stageDayOffset',
  );
  const openTemplate = (template?: TaskTemplate) =>
    navigation.navigate('TemplateForm', { crop, stage, template });

  return (
    <>
      <SectionHeading icon="calendar-month" title={t('admin.template.heading')} />
      {templates.length === 0 ? (
        <ThemedText color="secondary">{t('admin.template.empty')}</ThemedText>
      ) : (
        <RowGroup>
          {templates.map((template) => (
            <ListRow
              key={template.id}
              title={localizeText(template.titles, language)}
              subtitle={t('admin.template.day', {
                day: stage.startDay + template.stageDayOffset,
              })}
              leading={<IconTile {...TASK_CATEGORY_STYLES[template.category]} />}
              onPress={() => openTemplate(template)}
            />
          ))}
        </RowGroup>
      )}
      <ActionButton
        variant="outlined"
        icon="plus"
        label={t('admin.template.add')}
        onPress={openTemplate}
      />
    </>
  );
}
