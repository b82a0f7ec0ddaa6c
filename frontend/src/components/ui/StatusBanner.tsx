import { useAnnouncement } from '../../hooks';
import type { Tone } from '../../theme';
import { ActionButton, type ButtonAction } from './ActionButton';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Panel } from './Panel';
import { ThemedText } from './ThemedText';

interface StatusBannerProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: ButtonAction;
}

export function StatusBanner({
  message,
  tone = 'caution',
  icon = 'alert-circle',
  action,
}: StatusBannerProps) {
  useAnnouncement(tone === 'danger' ? message : undefined);

  return (
    <Panel tone={tone}>
      <Row role="alert" aria-live="polite">
        <Icon name={icon} color={tone} size={24} />
        <ThemedText color={tone}>{message}</ThemedText>
      </Row>
      {action && <ActionButton {...action} variant="outlined" tone={tone} />}
    </Panel>
  );
}
