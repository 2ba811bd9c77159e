import { useState, type ReactElement } from 'react';
import { useFormulaSettings } from '../../hooks/useFormulaSettings';
import { useTranslate } from '../../hooks/useTranslate';
import type { Target } from '../../services/api/schema';
import { TextButton } from '../ui/TextButton';
import { FormulaSettingsSheet } from './FormulaSettingsSheet';

interface FormulaSettingsButtonProps {
  target: Target;
  hasVersionChoice?: boolean;
}

/** Summarizes the settings that apply to `target`, and opens the sheet that changes them. */
export function FormulaSettingsButton({
  target,
  hasVersionChoice = true,
}: FormulaSettingsButtonProps): ReactElement {
  const translate = useTranslate();
  const { excelVersion, separatorStyle, functionLanguage } = useFormulaSettings();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const isExcel = target === 'excel';
  const settings = [
    ...(isExcel && hasVersionChoice ? [excelVersion] : []),
    separatorStyle,
    ...(isExcel && functionLanguage.selectedValue !== 'en' ? [functionLanguage] : []),
  ];
  const summary = settings.map((setting) => setting.selectedLabel).join(' · ');

  // "365 · Semicolons · DE": three full labels do not fit on one line of the description card.
  const shortSummary = [
    excelVersion.selectedValue,
    separatorStyle.selectedLabel,
    functionLanguage.selectedValue.toUpperCase(),
  ].join(' · ');

  return (
    <>
      <TextButton
        label={settings.length === 3 ? shortSummary : summary}
        accessibleName={translate('formulaSettings.open', { summary })}
        variant="caption"
        color="textSecondary"
        trailingIcon="chevron-down"
        onPress={() => setIsSheetVisible(true)}
        style={{ flexShrink: 1 }}
      />
      <FormulaSettingsSheet
        target={target}
        hasVersionChoice={hasVersionChoice}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
