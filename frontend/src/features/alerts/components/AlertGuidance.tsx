import { type Alert, describeAlert, type ThreatDescription } from '@ritumitra/domain';
import sortBy from 'lodash/sortBy';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Icon,
  IconNote,
  type IconStyle,
  Panel,
  Row,
  SectionHeading,
  Separator,
  ThemedText,
} from '../../../components/ui';
import { useNow } from '../../../hooks';
import { useDateFormats, useLanguage } from '../../../i18n';
import { REASON_STYLES } from '../alertStyles';

const NUMBER_PATTERN = /\d+(?:[,.]\d+)*(?:%|°C)?/g;

/** Why the alert was raised and what to do, from the values that it stored. */
export function AlertGuidance({ alert }: { alert: Pick<Alert, 'calculationInputs'> }) {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormats();
  const now = useNow();
  const { reasons, actions, threats } = describeAlert(alert, useLanguage());
  const inputs = alert.calculationInputs;

  if (threats.length > 0)
    return threats.map((threat) => <ThreatPanel key={threat.name} threat={threat} />);
  return (
    <>
      <Panel>
        <SectionHeading icon="help-circle" title={t('alerts.why')} />
        {reasons.map(({ topic, text }) => (
          <GuidanceLine key={text} {...REASON_STYLES[topic]} text={text} />
        ))}
        {'readingTs' in inputs && (
          <IconNote
            icon="clock-outline"
            text={t('alerts.readingTime', { time: formatDateTime(inputs.readingTs, now) })}
          />
        )}
      </Panel>
      <Panel>
        <SectionHeading icon="clipboard-check" title={t('alerts.whatToDo')} />
        {actions.map((text) => (
          <GuidanceLine key={text} icon="arrow-right" tone="primary" text={text} />
        ))}
      </Panel>
    </>
  );
}

function ThreatPanel({ threat }: { threat: ThreatDescription }) {
  const { t } = useTranslation();
  return (
    <Panel>
      <SectionHeading icon="help-circle" title={t('alerts.why')} />
      <ThemedText emphasis={[threat.name]}>{threat.reason}</ThemedText>
      <Separator />
      <SectionHeading icon="magnify" title={t('alerts.whatToLookFor')} />
      <ThemedText>{threat.symptoms}</ThemedText>
      <Separator />
      <SectionHeading icon="clipboard-check" title={t('alerts.whatToDo')} />
      <ThemedText>{threat.action}</ThemedText>
    </Panel>
  );
}

function GuidanceLine({ icon, tone, text }: IconStyle & { text: string }) {
  // Longest first, so that "4" does not match the start of "48".
  const numbers = sortBy(text.match(NUMBER_PATTERN), (number) => -number.length);
  return (
    <Row align="flex-start">
      <View style={styles.lineIcon}>
        <Icon name={icon} color={tone} />
      </View>
      <ThemedText emphasis={numbers}>{text}</ThemedText>
    </Row>
  );
}

const styles = StyleSheet.create({ lineIcon: { paddingTop: 2 } });
