import { useTranslation } from 'react-i18next';
import { ScreenFrame, ScrollContent } from '../../../components/ui';
import type { ScreenProps } from '../../../navigation/routes';
import { VideoDetails } from '../components/VideoDetails';

export function VideoPlayerScreen({ route }: ScreenProps<'VideoPlayer'>) {
  const { t } = useTranslation();
  return (
    <ScreenFrame title={t('content.video.title')}>
      <ScrollContent>
        <VideoDetails video={route.params.video} />
      </ScrollContent>
    </ScreenFrame>
  );
}
