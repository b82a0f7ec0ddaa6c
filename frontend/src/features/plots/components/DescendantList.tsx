import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { Icon, Panel, Row, ThemedText } from '../../../components/ui';
import { useAppSelector } from '../../../hooks';
import { selectDescendantCounts } from '../store/plotSelectors';

const DESCENDANT_KINDS = [
  { kind: 'plots', icon: 'sprout' },
  { kind: 'tasks', icon: 'calendar-month' },
  { kind: 'activities', icon: 'notebook' },
  { kind: 'alerts', icon: 'bell' },
] as const;

export interface DescendantListProps {
  entity: 'farms' | 'plots';
  recordId: string;
}

/** Lists what is deleted together with a farm or a plot. */
export function DescendantList({ entity, recordId }: DescendantListProps) {
  const { t } = useTranslation();
  const counts = useAppSelector(
    (state) => selectDescendantCounts(state, entity, recordId),
    shallowEqual,
  );
  const presentKinds = DESCENDANT_KINDS.filter(({ kind }) => counts[kind] > 0);
  if (presentKinds.length === 0) return null;

  return (
    <Panel tone="danger">
      <ThemedText bold color="danger">
        {t('deletion.contents')}
      </ThemedText>
      {presentKinds.map(({ kind, icon }) => (
        <Row key={kind}>
          <Icon name={icon} color="danger" />
          <ThemedText>{t(`deletion.${kind}`, { count: counts[kind] })}</ThemedText>
        </Row>
      ))}
    </Panel>
  );
}
