import { useTranslation } from 'react-i18next';
import {
  IconTile,
  ListRow,
  RowGroup,
  ScreenFrame,
  ScrollContent,
  SectionHeading,
  StatusBanner,
  ThemedText,
} from '../../../components/ui';
import { getAppVersion } from '../../../config/environment';
import { BrandMark } from '../../session';

/** Names and licences are given as their owners write them. */
const CREDITS = [
  { topic: 'forecast', icon: 'weather-partly-cloudy', sources: ['Open-Meteo (CC BY 4.0)'] },
  {
    topic: 'water',
    icon: 'water',
    sources: ['FAO Irrigation and Drainage Paper 56 (Allen, Pereira, Raes and Smith, 1998)'],
  },
  {
    topic: 'crops',
    icon: 'sprout',
    sources: [
      'ICAR institutes',
      'Tamil Nadu Agricultural University',
      'Kerala Agricultural University',
    ],
  },
  {
    topic: 'map',
    icon: 'map',
    sources: ['GeoNames (CC BY 4.0)', 'SVG Maps, after MapSVG (CC BY 4.0)', 'Natural Earth'],
  },
  {
    topic: 'design',
    icon: 'format-font',
    sources: ['Noto Sans (SIL OFL 1.1)', 'Material Design Icons (Apache 2.0)'],
  },
] as const;

export function CreditsScreen() {
  const { t } = useTranslation();
  return (
    <ScreenFrame title={t('settings.about')}>
      <ScrollContent tabIndex={0}>
        <BrandMark />
        <ThemedText color="secondary" align="center">
          {t('settings.version', { version: getAppVersion() })}
        </ThemedText>
        <StatusBanner tone="water" icon="information" message={t('credits.disclaimer')} />
        <SectionHeading icon="hand-heart" title={t('credits.title')} />
        <RowGroup>
          {CREDITS.map(({ topic, icon, sources }) => (
            <ListRow
              key={topic}
              leading={<IconTile icon={icon} />}
              title={t(`credits.${topic}`)}
              subtitle={sources.join('\n')}
            />
          ))}
        </RowGroup>
      </ScrollContent>
    </ScreenFrame>
  );
}
