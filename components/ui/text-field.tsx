import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { TOUCH_TARGET } from '@/constants/theme';
import { useTheme } from '@/context/theme-context';

import { Text, useTypography, type Typography } from './text';

// `maxLength` is left out: it cuts a Korean syllable that is still being typed.
type TextFieldProps = Omit<TextInputProps, 'maxLength'> & Typography & { label: string };

export function TextField({ label, variant, color, strong, style, ...props }: TextFieldProps) {
  const { colors, scheme } = useTheme();
  const { lineHeight, ...typography } = useTypography({ variant, color, strong });
  return (
    <TextInput
      aria-label={label}
      keyboardAppearance={scheme}
      placeholderTextColor={colors.muted}
      lineBreakStrategyIOS="hangul-word"
      cursorColor={colors.coral}
      {...props}
      // On iOS a line height pushes a single line off centre.
      style={[styles.field, typography, props.multiline && { lineHeight }, style]}
    />
  );
}

type GrowingProps = TextFieldProps & {
  /** Return ends the editing, where the default starts a new line. */
  oneParagraph?: boolean;
};

/** Wraps, and is always as tall as its text, which an unseen copy of that text sees to. */
export function GrowingTextField({ oneParagraph, ...props }: GrowingProps) {
  const { lineHeight = 0 } = useTypography(props);
  const margin = Math.max(0, (TOUCH_TARGET - lineHeight) / 2);
  const padding = { paddingTop: margin, paddingBottom: margin };
  return (
    <View>
      <Text aria-hidden variant={props.variant} style={[padding, styles.unseen]}>
        {`${props.value || props.placeholder} `}
      </Text>
      <TextField
        {...props}
        multiline
        scrollEnabled={false}
        blurOnSubmit={oneParagraph}
        enterKeyHint={oneParagraph ? 'done' : 'enter'}
        textAlignVertical="top"
        style={[padding, StyleSheet.absoluteFill]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { minHeight: TOUCH_TARGET, minWidth: 0, padding: 0, overflow: 'hidden' },
  unseen: { opacity: 0 },
});
