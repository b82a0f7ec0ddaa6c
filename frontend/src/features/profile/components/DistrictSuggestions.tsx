import { Icon, ListRow, RowGroup } from '../../../components/ui';
import { useLanguage } from '../../../i18n';
import { formatDistrict, localizePlaceName, searchDistricts } from '../../map';

const MAX_SUGGESTION_COUNT = 4;

interface DistrictSuggestionsProps {
  text: string;
  onPick: (district: string) => void;
}

export function DistrictSuggestions({ text, onPick }: DistrictSuggestionsProps) {
  const language = useLanguage();
  const matches = searchDistricts(text).slice(0, MAX_SUGGESTION_COUNT);
  const selectedDistrict = matches.find((district) => formatDistrict(district, language) === text);
  if (matches.length === 0) return null;

  return (
    <RowGroup>
      {(selectedDistrict ? [selectedDistrict] : matches).map((district) => (
        <ListRow
          key={`${district.state.name}/${district.name}`}
          leading={<Icon name="map-marker" color="primary" size={24} />}
          title={localizePlaceName(district, language)}
          subtitle={localizePlaceName(district.state, language)}
          trailing={selectedDistrict && <Icon name="check-circle" color="primary" size={24} />}
          onPress={() => onPick(formatDistrict(district, language))}
        />
      ))}
    </RowGroup>
  );
}
