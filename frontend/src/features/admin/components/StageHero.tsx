import { type Crop, localizeText } from '@ritumitra/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HeroPanel, Illustration } from '../../../components/ui';
import { useLanguage } from '../../../i18n';

interface StageHeroProps {
  crop: Crop;
  stageKey: string;
  children?: ReactNode;
}

export function StageHero({ crop, stageKey, children }: StageHeroProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const stage = crop.stages.find(({ key }) => key === stageKey);
  if (!stage) return null;

  const { startDay, endDay } = stage;
  return (
    <HeroPanel
      picture={<Illustration name={`stage-${stage.illustration}`} size={56} />}
      title={localizeText(stage.names, language)}
      subtitle={`${localizeText(crop.names, language)} · ${t('admin.stage.days', { startDay, endDay })}`}
    >
      {children}
    </HeroPanel>
  );
}
