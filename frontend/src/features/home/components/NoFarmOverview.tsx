import { useTranslation } from 'react-i18next';
import { IconTile, ListRow, RowGroup, ScrollContent } from '../../../components/ui';
import { ALERT_TYPE_STYLES } from '../../alerts';
import { FirstFarmCard } from '../../farms';
import { CareCallRow } from '../../settings';

const BENEFITS = ['irrigation', 'weather', 'pest'] as const;

export function NoFarmOverview() {
  const { t } = useTranslation();
  return (
    <ScrollContent>
      <FirstFarmCard />
      <RowGroup>
        {BENEFITS.map((benefit) => {
          const { icon, tone } = ALERT_TYPE_STYLES[benefit];
          return (
            <ListRow
              key={benefit}
              leading={<IconTile name={icon} tone={tone} />}
              title={t(`home.benefits.${benefit}`)}
            />
          );
        })}
      </RowGroup>
      <CareCallRow />
    </ScrollContent>
  );
}
