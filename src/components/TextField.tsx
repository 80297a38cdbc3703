import { type Ref, use, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { ColorSchemeContext, createThemedStyles, useColors } from '@/theme/ColorSchemeContext';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/theme/metrics';
import { FONT_FAMILIES, MAX_FONT_SCALE, TEXT_STYLES } from '@/theme/typography';

import { FieldError } from './FieldError';
import { SectionLabel } from './SectionLabel';

type InputProps = TextInputProps & { ref?: Ref<TextInput> };

/** A themed input without a frame, for rows that draw their own. */
export function BareTextInput({ style, ...inputProps }: InputProps) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <TextInput
      placeholderTextColor={colors.textSecondary}
      selectionColor={colors.accentFill}
      keyboardAppearance={use(ColorSchemeContext)}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      disableFullscreenUI
      {...inputProps}
      style={[styles.input, style]}
    />
  );
}

export function TextField({
  label,
  errorMessage,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: InputProps & { label: string; errorMessage?: string }) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      <SectionLabel role="none">{label}</SectionLabel>
      <BareTextInput
        aria-label={label}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.frame,
          isFocused && styles.focused,
          errorMessage !== undefined && styles.invalid,
          style,
        ]}
      />
      {errorMessage !== undefined && <FieldError message={errorMessage} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: SPACING.sm },
  // The frame shows the focus, so the input draws no outline of its own.
  input: {
    minHeight: TOUCH_TARGET_SIZE,
    color: colors.textPrimary,
    fontFamily: FONT_FAMILIES.text,
    fontSize: TEXT_STYLES.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  frame: {
    paddingHorizontal: SPACING.md,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: RADIUS.field,
  },
  focused: { borderColor: colors.accentText },
  invalid: { borderColor: colors.danger },
}));
