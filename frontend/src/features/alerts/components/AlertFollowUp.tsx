import { useNavigation } from '@react-navigation/native';
import { type Alert, describeAlert, isAlertActive, type Plot } from '@ritumitra/domain';
import { useTranslation } from 'react-i18next';
import { IconTile, Illustration, ListRow, RowGroup } from '../../../components/ui';
import { useToday } from '../../../hooks';
import { useLanguage } from '../../../i18n';
import { BalanceCorrections } from '../../irrigation';

/** The next steps that the alert's type offers, besides Done and Dismiss. */
export function AlertFollowUp({ alert, plot }: { alert: Alert; plot: Plot }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const today = useToday();

  if (alert.type === 'pest') {
    const pests = describeAlert(alert, language)
      .threats.map(({ name }) => name)
      .join(', ');
    return (
      <RowGroup>
        <ListRow
          leading={<Illustration name="ask-expert" />}
          title={t('terms.askExpert')}
          titleColor="primary"
          subtitle={t('alerts.askExpertHint')}
          onPress={() =>
            navigation.navigate('QuestionForm', {
              plotId: plot.id,
              text: t('alerts.questionText', { pests }),
            })
          }
        />
      </RowGroup>
    );
  }
  const inputs = alert.calculationInputs;
  const hazard = inputs.kind === 'weather' && inputs.hazards.find(({ date }) => date >= today);
  if (hazard) {
    return (
      <RowGroup>
        <ListRow
          leading={<IconTile icon="weather-partly-cloudy" tone="caution" />}
          title={t('alerts.openWeather')}
          onPress={() =>
            navigation.navigate('WeatherDay', { farmId: alert.farmId, date: hazard.date })
          }
        />
      </RowGroup>
    );
  }
  if (alert.type !== 'irrigation' || plot.status !== 'active') return null;
  return (
    <>
      <RowGroup>
        <ListRow
          leading={<IconTile icon="chart-line" tone="water" />}
          title={t('alerts.openChart')}
          onPress={() => navigation.navigate('PlotIrrigation', { plotId: plot.id })}
        />
      </RowGroup>
      {isAlertActive(alert) && inputs.kind !== 'probe_check' && (
        <BalanceCorrections plot={plot} onCorrected={() => navigation.goBack()} />
      )}
    </>
  );
}
