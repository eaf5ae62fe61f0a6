import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { Field } from '@/ui/components/Field';
import { Icon } from '@/ui/components/Icon';
import { Touchable } from '@/ui/components/Touchable';
import { useMessages } from '@/ui/hooks/useMessages';
import { size, space, textStyles, useTheme } from '@/ui/theme';

interface Props extends Pick<
  TextInputProps,
  'aria-label' | 'placeholder' | 'autoFocus' | 'onSubmitEditing'
> {
  query: string;
  onChange: (query: string) => void;
}

/** Three of the longest names, and the words between them. */
const MAX_QUERY_LENGTH = 120;

export function SearchField({ query, onChange, ...input }: Props): ReactElement {
  const words = useMessages('zones');
  const { ground, ink, softInk } = useTheme().tones.quiet;
  const [hasFocus, setHasFocus] = useState(false);

  return (
    <Field tone="quiet" style={[styles.pill, { borderColor: hasFocus ? ink : ground }]}>
      <Icon name="search" />
      <TextInput
        role="searchbox"
        aria-label={words.search}
        placeholder={words.searchHint}
        placeholderTextColor={softInk}
        value={query}
        onChangeText={onChange}
        onFocus={() => setHasFocus(true)}
        onBlur={() => setHasFocus(false)}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        disableFullscreenUI
        maxFontSizeMultiplier={2}
        style={[styles.input, { color: ink }]}
        maxLength={MAX_QUERY_LENGTH}
        {...input}
      />
      {query !== '' && (
        <Touchable aria-label={words.clear} onPress={() => onChange('')} style={styles.clear}>
          <Icon name="close" />
        </Touchable>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingLeft: space.m,
    borderWidth: 2,
    borderRadius: size.pillRadius,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.minControl,
    fontFamily: textStyles.body.fontFamily,
    fontSize: textStyles.body.fontSize,
    // The pill's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  clear: {
    width: size.minControl,
    height: size.minControl,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
