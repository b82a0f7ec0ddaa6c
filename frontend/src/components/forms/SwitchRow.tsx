import { type FieldValues, useController } from 'react-hook-form';
import type { Tone } from '../../theme';
import { Icon, IconTile, ListRow, RowGroup, Touchable } from '../ui';
import type { BoundFieldProps, FieldLabelProps } from './LabeledField';

interface SwitchRowProps extends FieldLabelProps {
  tone?: Tone;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ label, icon, hint, tone, value, onChange }: SwitchRowProps) {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
    >
      <ListRow
        title={label}
        subtitle={hint}
        leading={icon && <IconTile icon={icon} tone={tone} />}
        trailing={
          <Icon
            name={value ? 'toggle-switch' : 'toggle-switch-off-outline'}
            color={value ? 'primary' : 'secondary'}
            size={52}
          />
        }
      />
    </Touchable>
  );
}

export function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  ...labelProps
}: BoundFieldProps<Values, Output, boolean | undefined>) {
  const { field } = useController({ control, name });
  return (
    <RowGroup>
      <SwitchRow {...labelProps} value={field.value ?? false} onChange={field.onChange} />
    </RowGroup>
  );
}
