import { useNavigation } from '@react-navigation/native';
import { type Alert, describeAlert, isAlertActive, isAlertUnread } from '@ritumitra/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column, Icon, Panel, Row, StatusTag, ThemedText } from '../../../components/ui';
import { useAppSelector, useRecord } from '../../../hooks';
import { useLanguage } from '../../../i18n';
import { selectFarms } from '../../../store';
import { cornerRadius, spacing, tones } from '../../../theme';
import { ALERT_TYPE_STYLES } from '../alertStyles';
import { AlertPicture } from './AlertPicture';
import { AlertTags } from './AlertTags';

export function AlertCard({ alert, timeText }: { alert: Alert; timeText: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const farm = useRecord('farms', alert.farmId);
  const plot = useRecord('plots', alert.plotId);
  const hasSeveralFarms = useAppSelector((state) => selectFarms(state).length > 1);
  const { title, summary, cropName } = describeAlert(alert, useLanguage());
  const details = [hasSeveralFarms && farm?.name, cropName, cropName && plot?.name, summary];

  return (
    <Panel
      testID="alert-card"
      onPress={() => navigation.navigate('AlertDetail', { alertId: alert.id })}
    >
      <Row wrap justify="space-between">
        <StatusTag {...ALERT_TYPE_STYLES[alert.type]} label={t(`alertTypes.${alert.type}`)} />
        <Row>
          <ThemedText size="label" color="secondary">
            {timeText}
          </ThemedText>
          {isAlertUnread(alert) && (
            <View style={styles.unreadMark}>
              <ThemedText size="caption" bold color="inverse">
                {t('alerts.new')}
              </ThemedText>
            </View>
          )}
        </Row>
      </Row>
      <Row>
        <AlertPicture inputs={alert.calculationInputs} />
        <Column fill>
          <ThemedText bold color={isAlertActive(alert) ? 'text' : 'secondary'}>
            {title}
          </ThemedText>
          <ThemedText size="label" color="secondary">
            {details.filter(Boolean).join(' · ')}
          </ThemedText>
        </Column>
        <Icon name="chevron-right" size={24} />
      </Row>
      <AlertTags alert={alert} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  unreadMark: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: cornerRadius.pill,
    backgroundColor: tones.primary.foreground,
  },
});
