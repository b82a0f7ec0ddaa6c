import { useAppSelector, usePlotLabels } from '../../hooks';
import { selectCrops } from '../../store';
import { type ChoiceOption, CropIllustration } from '../ui';

/** Returns an option with a name and a picture for each crop of the catalogue. */
export function useCropOptions(pictureSize?: number): ChoiceOption<string>[] {
  const { getCropName } = usePlotLabels();
  return useAppSelector(selectCrops).map(({ id }) => ({
    value: id,
    label: getCropName(id),
    picture: <CropIllustration cropId={id} size={pictureSize} />,
  }));
}
