import { type ReactNode, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { useAnnouncement } from '@hooks/useScreenReader';
import { FONT_FAMILIES } from '@styles/fonts';
import { RADIUS, SPACING } from '@styles/spacing';
import { useAppTheme } from '@styles/themes';
import { FONT_SCALE_LIMITS } from '@styles/typography';

import { AppIcon } from './AppIcon';
import { AppText } from './AppText';

interface Props extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  error?: string;
  isMonospace?: boolean;
  /** A button at the end of the field. */
  action: ReactNode;
  onFocusChange?(isFocused: boolean): void;
}

/** A one-line field for codes and numbers, which the keyboard must not correct or complete. */
export function TextField(props: Props) {
  const { label, error, isMonospace, action, onFocusChange, ...inputProps } = props;
  const { colors, dark } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(error);

  function handleFocusChange(hasFocus: boolean): void {
    setIsFocused(hasFocus);
    onFocusChange?.(hasFocus);
  }

  const isHighlighted = isFocused || Boolean(inputProps.value);
  const validColor = isHighlighted ? colors.primary : colors.outlineVariant;
  const frameColors = {
    backgroundColor: colors.surface,
    borderColor: error ? colors.error : validColor,
  };

  return (
    <View style={styles.field}>
      <View style={[styles.frame, frameColors]}>
        <TextInput
          aria-label={label}
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          returnKeyType="done"
          keyboardAppearance={dark ? 'dark' : 'light'}
          maxFontSizeMultiplier={FONT_SCALE_LIMITS.dense}
          placeholderTextColor={colors.onSurfaceVariant}
          selectionColor={colors.primary}
          style={[styles.input, { color: colors.onSurface }, isMonospace && styles.monospace]}
          onFocus={() => handleFocusChange(true)}
          onBlur={() => handleFocusChange(false)}
          {...inputProps}
        />
        {action}
      </View>
      {error && (
        <View style={styles.error}>
          <AppIcon name="alert-circle-outline" color="error" size={18} />
          <AppText role="alert" variant="titleSmall" color="error" style={styles.errorText}>
            {error}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACING.xs,
    borderWidth: 1.5,
    borderRadius: RADIUS.control,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 53,
    paddingLeft: 14,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 16,
    // The frame shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  monospace: { fontFamily: FONT_FAMILIES.monospace },
  error: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: SPACING.xs },
  errorText: { flex: 1 },
});
