import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormulaSettings, type FormulaSetting } from '../../hooks/useFormulaSettings';
import { useTranslate } from '../../hooks/useTranslate';
import type { Target } from '../../services/api/schema';
import { Button } from '../ui/Button';
import { ChipGroup } from '../ui/ChipGroup';
import { OptionList } from '../ui/OptionList';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

interface SettingGroupProps {
  setting: FormulaSetting;
  Picker: typeof ChipGroup;
}

function SettingGroup({ setting, Picker }: SettingGroupProps): ReactElement {
  return (
    <View style={styles.group}>
      <Text role="heading" variant="label" color="textSecondary">
        {setting.title}
      </Text>
      <Picker
        options={setting.options}
        selectedValue={setting.selectedValue}
        onSelect={setting.selectValue}
      />
    </View>
  );
}

interface FormulaSettingsSheetProps {
  target: Target;
  isVisible: boolean;
  onClose: () => void;
  /** False where the formula already exists, so that the Excel version has no effect. */
  hasVersionChoice?: boolean;
}

/** The settings that apply to `target`. */
export function FormulaSettingsSheet({
  target,
  isVisible,
  onClose,
  hasVersionChoice = true,
}: FormulaSettingsSheetProps): ReactElement {
  const translate = useTranslate();
  const { excelVersion, separatorStyle, functionLanguage } = useFormulaSettings();
  const isExcel = target === 'excel';

  return (
    <Sheet
      isVisible={isVisible}
      title={translate('formulaSettings.sheetTitle')}
      onClose={onClose}
      footer={<Button label={translate('common.done')} onPress={onClose} />}
    >
      {isExcel && hasVersionChoice && <SettingGroup setting={excelVersion} Picker={ChipGroup} />}
      <SettingGroup setting={separatorStyle} Picker={OptionList} />
      {isExcel && <SettingGroup setting={functionLanguage} Picker={ChipGroup} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  group: { gap: 8 },
});
