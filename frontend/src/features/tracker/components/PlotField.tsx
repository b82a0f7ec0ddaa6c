import type { Plot } from '@ritumitra/domain';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { fieldStyles, LabeledField } from '../../../components/forms';
import { Icon, Touchable } from '../../../components/ui';
import { spacing } from '../../../theme';
import { PlotDescription, PlotSheet } from '../../calendar';
import type { ActivityForm } from '../activityForm';

export function PlotField({ form, plot }: { form: ActivityForm; plot: Plot }) {
  const { t } = useTranslation();
  const { field } = useController({ control: form.control, name: 'plotId' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <LabeledField label={t('terms.plot')} icon="sprout">
      <Touchable
        accessibilityHint={t('calendar.choosePlot')}
        onPress={() => setIsSheetOpen(true)}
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
