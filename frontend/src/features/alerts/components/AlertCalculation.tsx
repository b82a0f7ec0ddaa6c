import { type Alert, describeAlert } from '@ritumitra/domain';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Panel, Row, SectionHeading, Separator, ThemedText } from '../../../components/ui';
import { useLanguage } from '../../../i18n';

/** The arithmetic behind an irrigation alert's litres. Renders nothing for the other alerts. */
export function AlertCalculation({ alert }: { alert: Pick<Alert, 'calculationInputs'> }) {
  const { t } = useTranslation();
  const { steps } = describeAlert(alert, useLanguage());
  if (steps.length === 0) return null;
  return (
    <Panel>
      <SectionHeading icon="calculator-variant" title={t('alerts.calculation')} />
      {steps.map(({ label, expression, result }, index) => (
        <Fragment key={label}>
          {index > 0 && <Separator />}
          <Column>
            <ThemedText size="label" color="secondary">{`${index + 1}. ${label}`}</ThemedText>
            <Row wrap gap="xs">
              <ThemedText>{expression}</ThemedText>
              <ThemedText
                bold
                color="water"
                align="right"
                style={styles.result}
              >{`= ${result}`}</ThemedText>
            </Row>
          </Column>
        </Fragment>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({ result: { flexGrow: 1 } });
