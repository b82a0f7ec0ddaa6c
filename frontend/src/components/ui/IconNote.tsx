import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { ThemedText } from './ThemedText';

interface IconNoteProps {
  icon: IconName;
  text: string;
  isWarning?: boolean;
}

/** A small line that qualifies the content above it. */
export function IconNote({ icon, text, isWarning = false }: IconNoteProps) {
  const color = isWarning ? 'caution' : 'secondary';
  return (
    <Row>
      <Icon name={icon} color={color} size={18} />
      <ThemedText size="label" bold={isWarning} color={color}>
        {text}
      </ThemedText>
    </Row>
  );
}
