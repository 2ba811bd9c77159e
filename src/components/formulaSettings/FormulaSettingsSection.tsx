import type { ReactElement } from 'react';
import { useFormulaSettings } from '../../hooks/useFormulaSettings';
import { useTranslate } from '../../hooks/useTranslate';
import { ListSection } from '../ui/ListSection';
import { PickerRow } from '../ui/PickerRow';

export function FormulaSettingsSection(): ReactElement {
  const translate = useTranslate();
  const settings = useFormulaSettings();

  return (
    <ListSection title={translate('formulaSettings.title')}>
      {Object.entries(settings).map(([name, setting]) => (
        <PickerRow
          key={name}
          icon={setting.icon}
          title={setting.title}
          options={setting.options}
          selectedValue={setting.selectedValue}
          onSelect={setting.selectValue}
          footnote={setting.footnote}
        />
      ))}
    </ListSection>
  );
}
