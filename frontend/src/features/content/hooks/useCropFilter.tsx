import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCropOptions } from '../../../components/forms';
import { Illustration } from '../../../components/ui';
import { useAppSelector } from '../../../hooks';
import { selectOwnCropIds } from '../store/contentSelectors';

// A crop's id cannot contain a colon.
const OWN_CROPS = 'group:own';
const ALL_CROPS = 'group:all';

/** Holds a choice of the user's own crops (the default), all crops or one crop. */
export function useCropFilter() {
  const { t } = useTranslation();
  const cropOptions = useCropOptions();
  const ownCropIds = useAppSelector(selectOwnCropIds);
  const [value, setValue] = useState(OWN_CROPS);

  const ownCropsOption = {
    value: OWN_CROPS,
    cropIds: ownCropIds,
    label: t('content.myCrops'),
    picture: <Illustration name="stage-flowering" />,
  };
  const allCropsOption = {
    value: ALL_CROPS,
    cropIds: [],
    label: t('terms.allCrops'),
    picture: <Illustration name="stage-growth" />,
  };
  const options = [
    ...(ownCropIds.length > 0 ? [ownCropsOption] : []),
    allCropsOption,
    ...cropOptions.map((option) => ({ ...option, cropIds: [option.value] })),
  ];
  const selectedOption = options.find((option) => option.value === value) ?? allCropsOption;

  return {
    cropIds: selectedOption.cropIds,
    menuProps: { options, value: selectedOption.value, onChange: setValue },
    selectAllCrops: () => setValue(ALL_CROPS),
  };
}
