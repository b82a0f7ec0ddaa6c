import type { ReactNode } from 'react';
import { Column, Panel, Row, ThemedText } from '../../../components/ui';

interface HeroPanelProps {
  picture: ReactNode;
  title: string;
  subtitle: string;
  children?: ReactNode;
}

/** Names the subject of a screen. */
export function HeroPanel({ picture, title, subtitle, children }: HeroPanelProps) {
  return (
    <Panel tone="primary">
      <Row gap="md">
        {picture}
        <Column fill>
          <ThemedText size="title" bold>
            {title}
          </ThemedText>
          <ThemedText size="label" color="secondary">
            {subtitle}
          </ThemedText>
        </Column>
      </Row>
      {children}
    </Panel>
  );
}
