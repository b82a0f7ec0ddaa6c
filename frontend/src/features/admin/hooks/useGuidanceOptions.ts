import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import { useTranslation } from 'react-i18next';
import type { ChoiceOption } from '../../../components/ui';
import { useAutoRefetch, usePlotLabels } from '../../../hooks';
import { REFETCH_ON_MOUNT } from '../store/adminApi';
import { contentAdminApi } from '../store/contentAdminApi';
import { useContentLabels } from './useContentLabels';

/** Returns "None", the crop's guidance, and then that of other crops with their names. */
export function useGuidanceOptions(cropId: string): ChoiceOption<string | null>[] {
  const { t } = useTranslation();
  const { findMainItem } = useContentLabels();
  const { getCropListLabel } = usePlotLabels();
  const query = contentAdminApi.useListGuidanceGroupsQuery(undefined, REFETCH_ON_MOUNT);
  useAutoRefetch(query);

  const items = query.data?.items.flatMap(({ translations }) => findMainItem(translations) ?? []);
  const [ownItems, otherItems] = partition(
    sortBy(items, 'title'),
    ({ cropIds }) => cropIds.length === 0 || cropIds.includes(cropId),
  );
  return [
    { value: null, label: t('admin.none') },
    ...ownItems.map((item) => ({ value: item.translationGroupId, label: item.title })),
    ...otherItems.map((item) => ({
      value: item.translationGroupId,
      label: `${item.title} (${getCropListLabel(item.cropIds)})`,
    })),
  ];
}
