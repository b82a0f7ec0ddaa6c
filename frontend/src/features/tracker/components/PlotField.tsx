import type { Plot } from '@ritumitra/domain';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { fieldStyles, LabeledField } from '../../../components/forms';
import { Icon, Touchable } from '../../../components/ui';
import { usePlotLabels } from '../../../hooks';
import { spacing } from '../../../theme';
import { PlotDescription, PlotSheet } from '../../calendar';
import type { ActivityForm } from '../activityForm';

export function PlotField({ form, plot }: { form: ActivityForm; plot: Plot }) {
  const { t } = useTranslation();
  const { getPlotLabel } = usePlotLabels();
  const { field } = useController({ control: form.control, name: 'plotId' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  return (
    <LabeledField label={t('terms.plot')} icon="sprout">
      <Touchable
        aria-label={`${t('terms.plot')}: ${getPlotLabel(plot)}`}
        onPress={openSheet}
        style={[fieldStyles.inputBox, styles.button]}
      >
        <PlotDescription plot={plot} />
        <Icon name="chevron-down" size={24} />
      </Touchable>
      {isSheetOpen && (
        <PlotSheet
          selectedPlotId={plot.id}
          onSelect={field.onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </LabeledField>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', padding: spacing.sm },
});
