import type { Content } from '@ritumitra/domain';
import { useTranslation } from 'react-i18next';
import { Panel, SectionHeading, ThemedText } from '../../../components/ui';

/** The text that a new translation is written from. */
export function SourceText({ content }: { content: Content }) {
  const { t } = useTranslation();
  return (
    <Panel tone="neutral">
      <SectionHeading tone="neutral" icon="translate" title={t(`languages.${content.lang}`)} />
      <ThemedText selectable>{content.title}</ThemedText>
      {content.body ? (
        <ThemedText size="label" selectable>
          {content.body}
        </ThemedText>
      ) : null}
    </Panel>
  );
}
