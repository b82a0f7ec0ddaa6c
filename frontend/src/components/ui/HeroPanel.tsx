import type { ReactNode } from 'react';
import type { TextSize } from '../../theme';
import { Column, Row } from './Layout';
import { Panel } from './Panel';
import { ThemedText } from './ThemedText';

interface HeroPanelProps {
  picture: ReactNode;
  title: string;
  subtitle: string;
  subtitleSize?: TextSize;
  children?: ReactNode;
}

/** Names the subject of a screen. */
export function HeroPanel({
  picture,
  title,
  subtitle,
  subtitleSize = 'label',
  children,
}: HeroPanelProps) {
  return (
    <Panel tone="primary">
      <Row gap="md">
        {picture}
        <Column fill>
          <ThemedText size="title" bold>
            {title}
          </ThemedText>
          <ThemedText size={subtitleSize} color="secondary">
            {subtitle}
          </ThemedText>
        </Column>
      </Row>
      {children}
    </Panel>
  );
}
