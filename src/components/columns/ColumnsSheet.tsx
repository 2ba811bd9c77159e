import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactElement } from 'react';
import { Controller, useForm, useWatch, type Control, type FieldError } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useTranslate } from '../../hooks/useTranslate';
import { headerRowChanged, selectHeaderRow, type HeaderRow } from '../../redux/draftSlice';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { ColumnChip } from './ColumnChip';
import { assignColumnLetters } from './columnLetters';
import { headerRowSchema, type HeaderRowError, type HeaderRowFields } from './headerRowSchema';
import { formatHeaderRow } from './parseHeaderRow';

interface ColumnPreviewProps {
  control: Control<HeaderRowFields, unknown, HeaderRow>;
}

function ColumnPreview({ control }: ColumnPreviewProps): ReactElement | null {
  const { data: headerRow } = headerRowSchema.safeParse(useWatch({ control }));
  if (!headerRow) return null;

  return (
    <View style={styles.preview}>
      {assignColumnLetters(headerRow).map((column) => (
        <ColumnChip key={column.letter} {...column} />
      ))}
    </View>
  );
}

interface ColumnsSheetProps {
  isVisible: boolean;
  onClose: () => void;
}

export function ColumnsSheet({ isVisible, onClose }: ColumnsSheetProps): ReactElement {
  const translate = useTranslate();
  const dispatch = useAppDispatch();
  const savedHeaderRow = useAppSelector(selectHeaderRow);

  // The form outlives the sheet's content, so that an accidental dismissal loses no text.
  const { control, handleSubmit } = useForm<HeaderRowFields, unknown, HeaderRow>({
    resolver: standardSchemaResolver(headerRowSchema),
    mode: 'onChange',
    values: {
      columnNames: formatHeaderRow(savedHeaderRow?.columnNames ?? []),
      startColumn: savedHeaderRow?.startColumn ?? 'A',
    },
  });

  function saveHeaderRow(headerRow: HeaderRow | null): void {
    dispatch(headerRowChanged(headerRow));
    onClose();
  }

  function translateError(error: FieldError | undefined): string | undefined {
    return error && translate(`convert.columns.errors.${error.message as HeaderRowError}`);
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={translate('convert.columns.title')}
      onClose={onClose}
      footer={
        <Button label={translate('convert.columns.save')} onPress={handleSubmit(saveHeaderRow)} />
      }
    >
      <Text variant="secondary" color="textSecondary">
        {translate('convert.columns.introduction')}
      </Text>
      <Controller
        control={control}
        name="columnNames"
        render={({ field, fieldState }) => (
          <TextField
            label={translate('convert.columns.headerRow')}
            hint={translate('convert.columns.headerRowHint')}
            error={translateError(fieldState.error)}
            placeholder="Region, Units, Sales"
            multiline
            value={field.value}
            onChangeText={field.onChange}
            style={styles.headerRowInput}
          />
        )}
      />
      <ColumnPreview control={control} />
      <Controller
        control={control}
        name="startColumn"
        render={({ field, fieldState }) => (
          <TextField
            label={translate('convert.columns.startColumn')}
            error={translateError(fieldState.error)}
            autoCapitalize="characters"
            keyboardType="ascii-capable"
            returnKeyType="done"
            selectTextOnFocus
            value={field.value}
            onChangeText={field.onChange}
          />
        )}
      />
      {savedHeaderRow && (
        <Button
          variant="plain"
          label={translate('convert.columns.clear')}
          onPress={() => saveHeaderRow(null)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  headerRowInput: { minHeight: 76, maxHeight: 120, textAlignVertical: 'top' },
  preview: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
