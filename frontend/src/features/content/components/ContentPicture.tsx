import { CropIllustration, Illustration } from '../../../components/ui';

/** The drawing of an item's first crop, or a young plant for an item about every crop. */
export function ContentPicture({ cropIds: [cropId], size }: { cropIds: string[]; size: number }) {
  return cropId ? (
    <CropIllustration cropId={cropId} size={size} />
  ) : (
    <Illustration name="stage-growth" size={size} />
  );
}
