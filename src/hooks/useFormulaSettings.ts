import { getExcelVersionName } from '../components/formula/programs';
import type { IconName } from '../components/ui/Icon';
import type { Option } from '../components/ui/OptionList';
import { LANGUAGE_NAMES, LANGUAGES, type Language } from '../i18n/languages';
import { useAppDispatch, useAppSelector } from '../redux/hooks';
import {
  EXCEL_VERSIONS,
  preferencesChanged,
  selectFunctionLanguage,
  selectPreferences,
  selectSeparatorStyle,
  SEPARATOR_STYLES,
  type SeparatorStyle,
} from '../redux/preferencesSlice';
import { useTranslate } from './useTranslate';

const SEPARATOR_SAMPLES: Record<SeparatorStyle, string> = {
  comma: '=MAX(A2, 1.5)',
  semicolonDecimalComma: '=MAX(A2; 1,5)',
  semicolon: '=MAX(A2; 1.5)',
};

const FUNCTION_NAME_SAMPLES: Record<Language, string> = {
  en: 'SUM, IF, VLOOKUP',
  de: 'SUMME, WENN, SVERWEIS',
  es: 'SUMA, SI, BUSCARV',
  fr: 'SOMME, SI, RECHERCHEV',
  pl: 'SUMA, JEŻELI, WYSZUKAJ.PIONOWO',
};

type SettingName = 'excelVersion' | 'separatorStyle' | 'functionLanguage';

export interface FormulaSetting {
  icon: IconName;
  title: string;
  footnote: string;
  options: Option<string>[];
  selectedValue: string;
  selectedLabel: string;
  selectValue: (value: string) => void;
}

/** The choices that Convert and Settings both offer. */
export function useFormulaSettings(): Record<SettingName, FormulaSetting> {
  const translate = useTranslate();
  const dispatch = useAppDispatch();
  const selectedValues = {
    excelVersion: useAppSelector((state) => selectPreferences(state).excelVersion),
    separatorStyle: useAppSelector(selectSeparatorStyle),
    functionLanguage: useAppSelector(selectFunctionLanguage),
  };

  function createSetting(
    name: SettingName,
    icon: IconName,
    options: Option<string>[],
  ): FormulaSetting {
    const selectedValue = selectedValues[name];

    return {
      icon,
      title: translate(`formulaSettings.${name}.title`),
      footnote: translate(`formulaSettings.${name}.footnote`),
      options,
      selectedValue,
      selectedLabel: options.find((option) => option.value === selectedValue)?.label ?? '',
      selectValue: (value) => dispatch(preferencesChanged({ [name]: value })),
    };
  }

  return {
    excelVersion: createSetting(
      'excelVersion',
      'grid-outline',
      EXCEL_VERSIONS.map((value) => ({ value, label: getExcelVersionName(value) })),
    ),
    separatorStyle: createSetting(
      'separatorStyle',
      'swap-horizontal-outline',
      SEPARATOR_STYLES.map((value) => ({
        value,
        label: translate(`formulaSettings.separatorStyle.labels.${value}`),
        sample: SEPARATOR_SAMPLES[value],
      })),
    ),
    functionLanguage: createSetting(
      'functionLanguage',
      'language-outline',
      LANGUAGES.map((value) => ({
        value,
        label: LANGUAGE_NAMES[value],
        sample: FUNCTION_NAME_SAMPLES[value],
      })),
    ),
  };
}
