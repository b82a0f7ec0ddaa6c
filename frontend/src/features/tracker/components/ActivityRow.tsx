import { useNavigation } from '@react-navigation/native';
import { type Activity, formatRupees } from '@ritumitra/domain';
import compact from 'lodash/compact';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { WriteStatusTag } from '../../../components/sync';
import { Column, IconTile, Panel, Row, ThemedText } from '../../../components/ui';
import { usePlotLabels, useRecord } from '../../../hooks';
import { useDateFormats } from '../../../i18n';
import { formatQuantity } from '../activityFormats';
import { ACTIVITY_TYPE_STYLES } from '../activityStyles';

export const ActivityRow = memo(function ActivityRow({ activity }: { activity: Activity }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDayMonth } = useDateFormats();
  const { getPlotLabel } = usePlotLabels();
  const plot = useRecord('plots', activity.plotId);
  const context = compact([formatDayMonth(activity.date), plot && getPlotLabel(plot)]);
  const details = compact([formatQuantity(activity, t), activity.notes]);

  return (
    <Panel onPress={() => navigation.navigate('ActivityForm', { activityId: activity.id })}>
      <Row gap="md" align="flex-start">
        <IconTile {...ACTIVITY_TYPE_STYLES[activity.type]} />
        <Column fill>
          <Row wrap gap="none" justify="space-between">
            <ThemedText bold>{t(`activityTypes.${activity.type}`)}</ThemedText>
            {activity.cost > 0 && <ThemedText bold>{formatRupees(activity.cost)}</ThemedText>}
          </Row>
          <ThemedText size="label" color="secondary">
            {context.join(' · ')}
          </ThemedText>
          {details.length > 0 && (
            <ThemedText size="label" numberOfLines={2}>
              {details.join(' · ')}
            </ThemedText>
          )}
          <WriteStatusTag recordId={activity.id} />
        </Column>
      </Row>
    </Panel>
  );
});
