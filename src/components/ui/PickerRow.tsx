import { useState, type ReactElement } from 'react';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { OptionList, type Option } from './OptionList';
import { Sheet } from './Sheet';

interface PickerRowProps<Value extends string> {
  icon: IconName;
  title: string;
  options: Option<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
  footnote?: string;
}

/** A list row that shows the selected option, and opens a sheet with all options. */
export function PickerRow<Value extends string>({
  icon,
  title,
  options,
  selectedValue,
  onSelect,
  footnote,
}: PickerRowProps<Value>): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function selectAndClose(value: Value): void {
    onSelect(value);
    setIsSheetVisible(false);
  }

  return (
    <>
      <ListRow
        icon={icon}
        label={title}
        value={options.find((option) => option.value === selectedValue)?.label}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet isVisible={isSheetVisible} title={title} onClose={() => setIsSheetVisible(false)}>
        <OptionList
          options={options}
          selectedValue={selectedValue}
          onSelect={selectAndClose}
          footnote={footnote}
        />
      </Sheet>
    </>
  );
}
