import { useState, type ReactElement, type ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { TextInput, View, type TextInputProps } from 'react-native';
import { createThemedStyles, fonts, radius, sizes, spacing, useTheme } from '@/theme';
import { Field, type FieldProps } from './Field';
import { MAX_FONT_SCALE } from './Text';

interface TextFieldProps
  extends Omit<TextInputProps, 'style' | 'children'>, Omit<FieldProps, 'children'> {
  trailing?: ReactNode;
  ref?: (input: { focus: () => void } | null) => void;
}

export function TextField({
  label,
  hint,
  error,
  trailing,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} hint={hint} error={error}>
      <View style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        <TextInput
          aria-label={label}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.accentFill}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline]}
        />
        {trailing}
      </View>
    </Field>
  );
}

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'error' | 'ref'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

/** A TextField bound to the react-hook-form field `name`. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormTextFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref: registerInput, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      {...props}
      ref={registerInput}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.md,
    borderWidth: 1.5,
    borderColor: colors.control,
    backgroundColor: colors.control,
  },
  focused: { borderColor: colors.accentFill },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.clockTarget,
    paddingHorizontal: 14,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 16,
    // The box draws the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 120,
    maxHeight: 240,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
}));
