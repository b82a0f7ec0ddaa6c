import { Image } from 'expo-image';
import { View } from 'react-native';
import { CROP_ASSETS_BY_ID, ILLUSTRATION_ASSETS } from './illustrationAssets';

export type IllustrationName = keyof typeof ILLUSTRATION_ASSETS;

interface SizeProps {
  /** The width. */
  size?: number | '100%';
  aspectRatio?: number;
}

export function Illustration({ name, ...sizeProps }: SizeProps & { name: IllustrationName }) {
  return <DecorativeImage assetId={ILLUSTRATION_ASSETS[name]} {...sizeProps} />;
}

/** A crop that an admin added has no drawing, and shows a young plant. */
export function CropIllustration({ cropId, ...sizeProps }: SizeProps & { cropId: string }) {
  return (
    <DecorativeImage
      assetId={CROP_ASSETS_BY_ID.get(cropId) ?? ILLUSTRATION_ASSETS['stage-growth']}
      {...sizeProps}
    />
  );
}

function DecorativeImage({ assetId, size = 48, aspectRatio = 1 }: SizeProps & { assetId: number }) {
  return (
    <View aria-hidden style={{ width: size, aspectRatio }}>
      <Image source={assetId} contentFit="contain" style={{ flex: 1 }} />
    </View>
  );
}
