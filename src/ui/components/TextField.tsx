import { useState, type ReactElement, type Ref } from 'react';
import { Platform, StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { size, space, textStyles, useTheme } from '../theme';
import { Text } from './Text';

/** Digits and at least one separator. iOS's number pads have no key to move on with. */
const DIGITS = Platform.select<TextInputProps>({
  ios: { keyboardType: 'numbers-and-punctuation' },
  android: { keyboardType: 'numeric' },
  default: { inputMode: 'decimal' },
});

export interface TextFieldProps extends TextInputProps {
  label: string;
  hint?: string;
  /** Shown after the label, so that it names the field also when a screen reader reads it alone. */
  error?: string;
  isForDigits?: boolean;
  ref?: Ref<TextInput>;
}

/** A labelled line of text that the system neither corrects nor remembers. */
export function TextField({
  label,
  hint,
  error,
  isForDigits,
  onBlur,
  ...props
}: TextFieldProps): ReactElement {
  const { tones, marks } = useTheme();
  const { ground, ink, softInk } = tones.quiet;
  const [hasFocus, setHasFocus] = useState(false);
  const restingBorder = error === undefined ? ground : marks.over;
  return (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>
      <TextInput
        aria-label={label}
        aria-invalid={error !== undefined}
        accessibilityHint={hint}
        placeholderTextColor={softInk}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        disableFullscreenUI
        maxFontSizeMultiplier={2}
        onFocus={() => setHasFocus(true)}
        onBlur={(event) => {
          setHasFocus(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          { color: ink, backgroundColor: ground, borderColor: hasFocus ? ink : restingBorder },
        ]}
        {...(isForDigits && DIGITS)}
        {...props}
      />
      {error !== undefined && (
        <Text variant="tag" role="alert" aria-live="polite" style={{ color: marks.over }}>
          {label}: {error}
        </Text>
      )}
      {hint !== undefined && (
        <Text variant="caption" isSoft>
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // A label stands nearer its own field than the one above.
  field: { gap: space.xs, paddingTop: space.s },
  input: {
    minHeight: size.minControl + space.xs,
    paddingHorizontal: space.l,
    borderWidth: 2,
    borderRadius: size.pillRadius,
    fontFamily: textStyles.body.fontFamily,
    fontSize: textStyles.body.fontSize,
    // The border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
