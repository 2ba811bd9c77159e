import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useEditConversion } from '../../hooks/useEditConversion';
import { useTranslate } from '../../hooks/useTranslate';
import { translateNote } from '../../i18n/translateCodes';
import { openSheetChanged } from '../../redux/convertSlice';
import { useAppDispatch } from '../../redux/hooks';
import type { Conversion } from '../../services/api/schema';
import { FormulaCaveats } from '../formula/FormulaCaveats';
import { NoteRow } from '../formula/NoteRow';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { describeColumns, describePlacement } from './describeConversion';

/** The whole note is the control, because the link text alone is too small a touch target. */
function ColumnsNote({ conversion }: { conversion: Conversion }): ReactElement {
  const translate = useTranslate();
  const dispatch = useAppDispatch();
  const editConversion = useEditConversion(conversion);

  function changeColumns(): void {
    editConversion();
    dispatch(openSheetChanged('columns'));
  }

  return (
    <Touchable onPress={changeColumns} style={styles.columnsNote}>
      <NoteRow icon="information-circle-outline">
        {describeColumns(conversion.columns, translate)}{' '}
        <Text variant="secondary" weight="semibold" color="accent">
          {translate('result.columns.change')}
        </Text>
      </NoteRow>
    </Touchable>
  );
}

export function ResultNotes({ conversion }: { conversion: Conversion }): ReactElement {
  const translate = useTranslate();

  return (
    <View style={styles.notes}>
      <FormulaCaveats formula={conversion} />
      {conversion.columns.length > 0 && <ColumnsNote conversion={conversion} />}
      {conversion.notes.map((note, index) => (
        <NoteRow key={index} icon="information-circle-outline">
          {translateNote(note, translate)}
        </NoteRow>
      ))}
      <NoteRow icon="arrow-down-circle-outline">
        {describePlacement(conversion.placement, translate)}
      </NoteRow>
    </View>
  );
}

const styles = StyleSheet.create({
  notes: { gap: 10 },
  columnsNote: { justifyContent: 'center', marginVertical: -2 },
});
