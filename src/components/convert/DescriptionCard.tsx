import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useReplaceDescription } from '../../hooks/useReplaceDescription';
import { useTranslate } from '../../hooks/useTranslate';
import { selectWasTooShort } from '../../redux/convertSlice';
import { descriptionEdited, selectDescription } from '../../redux/draftSlice';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { countCharacters, MAX_DESCRIPTION_LENGTH } from '../../services/limits';
import { Card } from '../ui/Card';
import { FieldMessage } from '../ui/FieldMessage';
import { IconButton } from '../ui/IconButton';
import { Input } from '../ui/Input';
import { Text } from '../ui/Text';
import { createStyles, MIN_TOUCH_SIZE } from '../ui/theme';
import { ColumnSummary } from './ColumnSummary';
import { DescriptionOptions } from './DescriptionOptions';

const SHORT_DESCRIPTION_LENGTH = 100;
const TALL_INPUT_HEIGHT = 144;

/** The only component that subscribes to the description. */
export function DescriptionCard(): ReactElement {
  const styles = useStyles();
  const translate = useTranslate();
  const dispatch = useAppDispatch();
  const replaceDescription = useReplaceDescription();
  const description = useAppSelector(selectDescription);
  const wasTooShort = useAppSelector(selectWasTooShort);
  const [isFocused, setIsFocused] = useState(false);

  // There is no `maxLength`: it would silently cut off the end of a pasted formula.
  const length = countCharacters(description);
  const excessLength = length - MAX_DESCRIPTION_LENGTH;

  function getError(): string | undefined {
    if (excessLength > 0) return translate('convert.tooLong', { count: excessLength });
    return wasTooShort ? translate('convert.tooShort') : undefined;
  }
  const error = getError();

  return (
    <View style={styles.field}>
      <Card style={[isFocused && styles.focused, !!error && styles.invalid]}>
        <Input
          aria-label={translate('convert.description')}
          placeholder={translate('convert.placeholder')}
          multiline
          value={description}
          onChangeText={(text) => dispatch(descriptionEdited(text))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, length > SHORT_DESCRIPTION_LENGTH && styles.tallInput]}
        />
        {description !== '' && (
          <IconButton
            icon="close-circle"
            size={18}
            label={translate('convert.clear')}
            onPress={() => replaceDescription('')}
            style={styles.clearButton}
          />
        )}
        <View style={styles.toolbar}>
          <DescriptionOptions />
          <Text
            variant="caption"
            color={excessLength > 0 ? 'danger' : 'textSecondary'}
            aria-label={translate('convert.characterCount', {
              length,
              maxLength: MAX_DESCRIPTION_LENGTH,
            })}
            style={styles.counter}
          >
            {length}/{MAX_DESCRIPTION_LENGTH}
          </Text>
        </View>
        <ColumnSummary />
      </Card>
      <FieldMessage error={error} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  field: { gap: 8 },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  input: {
    minHeight: 76,
    maxHeight: TALL_INPUT_HEIGHT,
    marginTop: 16,
    paddingLeft: 16,
    paddingRight: MIN_TOUCH_SIZE,
    fontSize: 17,
    lineHeight: 24,
    textAlignVertical: 'top',
  },
  tallInput: { minHeight: TALL_INPUT_HEIGHT },
  clearButton: { position: 'absolute', top: 6, right: 2 },
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 12,
    paddingHorizontal: 16,
    paddingBottom: 2,
  },
  counter: { marginLeft: 'auto', paddingVertical: 8, fontVariant: ['tabular-nums'] },
}));
