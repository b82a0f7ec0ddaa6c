import xor from 'lodash/xor';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { type BoundFieldProps, LabeledField, useCropOptions } from '../../../components/forms';
import { FilterChip, Row } from '../../../components/ui';

/** Selects any number of crops. An empty list means every crop. */
export function CropListField<Values extends FieldValues, Output>({
  control,
  name,
  ...labelProps
}: BoundFieldProps<Values, Output, string[]>) {
  const { t } = useTranslation();
  const cropOptions = useCropOptions();
  const { field } = useController({ control, name });
  const cropIds: string[] = field.value;

  return (
    <LabeledField {...labelProps}>
      <Row wrap>
        <FilterChip
          role="checkbox"
          label={t('terms.allCrops')}
          isSelected={cropIds.length === 0}
          onPress={() => field.onChange([])}
        />
        {cropOptions.map(({ value: id, label }) => (
          <FilterChip
            key={id}
            role="checkbox"
            label={label}
            isSelected={cropIds.includes(id)}
            onPress={() => field.onChange(xor(cropIds, [id]))}
          />
        ))}
      </Row>
    </LabeledField>
  );
}
