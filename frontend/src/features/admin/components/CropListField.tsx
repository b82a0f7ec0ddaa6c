import { localizeText } from '@ritumitra/domain';
import xor from 'lodash/xor';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { type BoundFieldProps, LabeledField } from '../../../components/forms';
import { FilterChip, Row } from '../../../components/ui';
import { useAppSelector } from '../../../hooks';
import { useLanguage } from '../../../i18n';
import { selectCrops } from '../../../store';

/** Selects any number of crops. An empty list means every crop. */
export function CropListField<Values extends FieldValues, Output>({
  control,
  name,
  ...labelProps
}: BoundFieldProps<Values, Output, string[]>) {
  const { t } = useTranslation();
  const language = useLanguage();
  const crops = useAppSelector(selectCrops);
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
        {crops.map(({ id, names }) => (
          <FilterChip
            key={id}
            role="checkbox"
            label={localizeText(names, language)}
            isSelected={cropIds.includes(id)}
            onPress={() => field.onChange(xor(cropIds, [id]))}
          />
        ))}
      </Row>
    </LabeledField>
  );
}
