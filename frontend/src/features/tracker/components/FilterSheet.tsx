import { ActionSheet, type ChoiceProps, OptionGrid } from '../../../components/ui';

/** A sheet of options that closes on a choice. */
export function FilterSheet<Value>({
  onChange,
  onClose,
  ...choiceProps
}: ChoiceProps<Value> & { onClose: () => void }) {
  return (
    <ActionSheet title={choiceProps.label} onClose={onClose}>
      <OptionGrid
        {...choiceProps}
        onChange={(value) => {
          onChange(value);
          onClose();
        }}
      />
    </ActionSheet>
  );
}
