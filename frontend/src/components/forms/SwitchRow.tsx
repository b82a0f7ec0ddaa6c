import { type FieldValues, useController } from 'react-hook-form';
import { Switch } from 'react-native-paper';
import { spacing, type Tone } from '../../theme';
import { IconTile, ListRow, RowGroup } from '../ui';
import type { BoundFieldProps, FieldLabelProps } from './LabeledField';

interface SwitchRowProps extends FieldLabelProps {
  tone?: Tone;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ label, icon, hint, tone, value, onChange }: SwitchRowProps) {
  return (
    <ListRow
      title={label}
      subtitle={hint}
      leading={icon && <IconTile name={icon} tone={tone} />}
      trailing={
        <Switch aria-label={label} hitSlop={spacing.md} value={value} onValueChange={onChange} />
      }
    />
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
