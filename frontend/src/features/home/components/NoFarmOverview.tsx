import { useTranslation } from 'react-i18next';
import { IconTile, ListRow, RowGroup, ScrollContent } from '../../../components/ui';
import { FirstFarmCard } from '../../farms';
import { CareCallRow } from '../../settings';

const BENEFITS = [
  { key: 'irrigation', icon: 'water', tone: 'water' },
  { key: 'weather', icon: 'weather-partly-cloudy', tone: 'caution' },
  { key: 'pest', icon: 'bug', tone: 'danger' },
] as const;

export function NoFarmOverview() {
  const { t } = useTranslation();
  return (
    <ScrollContent>
      <FirstFarmCard />
      <RowGroup>
        {BENEFITS.map(({ key, icon, tone }) => (
          <ListRow
            key={key}
            leading={<IconTile icon={icon} tone={tone} />}
            title={t(`home.benefits.${key}`)}
          />
        ))}
      </RowGroup>
      <CareCallRow />
    </ScrollContent>
  );
}
