import type { ReactElement } from 'react';
import { useExportData } from '../../hooks/useExportData';
import { useOpenLegalPage } from '../../hooks/useOpenLegalPage';
import { useTranslate } from '../../hooks/useTranslate';
import { LANGUAGE_NAMES, LANGUAGES, type Language } from '../../i18n/languages';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { preferencesChanged, selectPreferences } from '../../redux/preferencesSlice';
import { selectHasSession } from '../../redux/sessionSlice';
import { ListRow } from '../ui/ListRow';
import { ListSection } from '../ui/ListSection';
import { PickerRow } from '../ui/PickerRow';

function LanguageRow(): ReactElement {
  const dispatch = useAppDispatch();
  const translate = useTranslate();
  const language = useAppSelector((state) => selectPreferences(state).language);

  return (
    <PickerRow<Language | 'system'>
      icon="globe-outline"
      title={translate('settings.language.title')}
      footnote={translate('settings.language.footnote')}
      options={[
        { value: 'system', label: translate('settings.language.system') },
        ...LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
      ]}
      selectedValue={language ?? 'system'}
      onSelect={(value) =>
        dispatch(preferencesChanged({ language: value === 'system' ? null : value }))
      }
    />
  );
}

function ExportRow(): ReactElement {
  const translate = useTranslate();
  const { exportData, isExporting } = useExportData();

  return (
    <ListRow
      icon="download-outline"
      label={translate('settings.export')}
      isLoading={isExporting}
      onPress={exportData}
    />
  );
}

export function AppSection(): ReactElement {
  const translate = useTranslate();
  const hasSession = useAppSelector(selectHasSession);
  const openLegalPage = useOpenLegalPage();

  return (
    <ListSection
      title={translate('settings.appSection')}
      footnote={hasSession ? undefined : translate('settings.nothingStored')}
    >
      <LanguageRow />
      {hasSession && <ExportRow />}
      <ListRow
        icon="shield-checkmark-outline"
        label={translate('settings.privacy')}
        onPress={() => openLegalPage('privacy')}
      />
      <ListRow
        icon="document-text-outline"
        label={translate('settings.terms')}
        onPress={() => openLegalPage('terms')}
      />
    </ListSection>
  );
}
