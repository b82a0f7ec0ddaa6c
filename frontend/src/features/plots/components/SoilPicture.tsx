import type { SoilType } from '@ritumitra/domain';
import { Column, Icon, Illustration } from '../../../components/ui';

const PICTURE_SIZE = 40;

export function SoilPicture({ soilType }: { soilType: SoilType | null }) {
  if (soilType) return <Illustration name={`soil-${soilType}`} size={PICTURE_SIZE} />;
  return (
    <Column justify="center" style={{ height: PICTURE_SIZE }}>
      <Icon name="help-circle-outline" size={30} />
    </Column>
  );
}
