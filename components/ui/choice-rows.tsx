import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/metrics';
import { useDialogs } from '@/hooks/use-dialogs';

import { PillGroup, type ChoiceProps } from './choice-pill';
import { ListRow, NavigationRow, type RowProps } from './list-row';

/** Shows the current option and opens a sheet of all options. */
export function ChoiceRow<Value>({
  value,
  options,
  onChange,
  ...rowProps
}: RowProps & ChoiceProps<Value>) {
  const { chooseOption } = useDialogs();
  const selectedOption = options.find((option) => option.value === value) ?? null;

  // The dialog returns options, not their values, because null may be one of the values.
  const openOptions = async () => {
    const chosenOption = await chooseOption({
      title: rowProps.label,
      options: options.map((option) => ({ ...option, value: option })),
      selectedValue: selectedOption,
    });
    if (chosenOption) onChange(chosenOption.value);
  };

  return <NavigationRow {...rowProps} value={selectedOption?.label} onPress={openOptions} />;
}

/** Shows every option as a pill below the label. */
export function PillRow<Value>({
  value,
  options,
  onChange,
  ...rowProps
}: RowProps & ChoiceProps<Value>) {
  const hasOnlyLabel = !rowProps.description && !rowProps.icon;
  return (
    <View>
      <ListRow {...rowProps} />
      <View style={[styles.pills, hasOnlyLabel && styles.pillsBelowLabel]}>
        <PillGroup
          isLabelHidden
          label={rowProps.label}
          disabled={rowProps.disabled}
          value={value}
          options={options}
          onChange={onChange}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pillsBelowLabel: { marginTop: -SPACING.sm },
  pills: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
});
