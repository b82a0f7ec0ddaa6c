import sortBy from 'lodash/sortBy';
import { useTranslation } from 'react-i18next';
import type { ChoiceOption } from '../../../components/ui';
import { useAutoRefetch } from '../../../hooks';
import { REFETCH_ON_MOUNT } from '../store/adminApi';
import { contentAdminApi } from '../store/contentAdminApi';
import { useContentLabels } from './useContentLabels';

/** Returns "None", then each guide of the crop by title. */
export function useGuidanceOptions(cropId: string): ChoiceOption<string | null>[] {
  const { t } = useTranslation();
  const { findMainItem } = useContentLabels();
  const query = contentAdminApi.useListGuidanceGroupsQuery(cropId, REFETCH_ON_MOUNT);
  useAutoRefetch(query);

  const options = query.data?.items.map(({ translationGroupId, translations }) => ({
    value: translationGroupId,
    label: findMainItem(translations)?.title ?? '',
  }));
  return [{ value: null, label: t('admin.none') }, ...sortBy(options, 'label')];
}
