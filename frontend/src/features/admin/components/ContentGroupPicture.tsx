import type { Content } from '@ritumitra/domain';
import { CropIllustration, IconTile } from '../../../components/ui';
import { CONTENT_KIND_ICONS } from '../contentStyles';

/** The crop of an item about one crop, and otherwise the icon of its kind. */
export function ContentGroupPicture({ content }: { content: Pick<Content, 'kind' | 'cropIds'> }) {
  const [cropId, secondCropId] = content.cropIds;
  if (cropId && !secondCropId) return <CropIllustration cropId={cropId} size={44} />;
  return <IconTile icon={CONTENT_KIND_ICONS[content.kind]} />;
}
