import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CropIllustration, Illustration } from '../../../components/ui';
import { useAppSelector, usePlotLabels } from '../../../hooks';
import { selectCrops } from '../../../store';
import { selectOwnCropIds } from '../store/selectors';

// A crop's id cannot contain a colon.
const OWN_CROPS = 'group:own';
const ALL_CROPS = 'group:all';

/** Holds a choice of the user's own crops (the default), all crops or one crop. */
export function useCropFilter() {
  const { t } = useTranslation();
  const { getCropName } = usePlotLabels();
  const crops = useAppSelector(selectCrops);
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
    ...crops.map(({ id }) => ({
      value: id,
      cropIds: [id],
      label: getCropName(id),
      picture: <CropIllustration cropId={id} />,
    })),
  ];
  const selectedOption = options.find((option) => option.value === value) ?? allCropsOption;

  return {
    cropIds: selectedOption.cropIds,
    menuProps: { options, value: selectedOption.value, onChange: setValue },
    selectAllCrops: () => setValue(ALL_CROPS),
  };
}
