import { Icon, type IconName, Row, ThemedText } from '../../../components/ui';

interface AdviceNoteProps {
  icon: IconName;
  text: string;
  isWarning?: boolean;
}

/** A small line that qualifies the advice above it. */
export function AdviceNote({ icon, text, isWarning = false }: AdviceNoteProps) {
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
