import { createTheme } from '@rneui/themed';

import { TOUCH_SIZE, fills, palettes, radius, space, typography, type Palette } from './tokens';

function kitTheme(palette: Palette) {
  const colors = { primary: fills.primary, background: palette.background, error: palette.danger };
  return createTheme({
    mode: palette.scheme,
    lightColors: colors,
    darkColors: colors,
    components: {
      Button: { radius: radius.control },
      Card: {
        containerStyle: {
          margin: 0,
          padding: space.lg,
          borderRadius: radius.card,
          backgroundColor: palette.surface,
          borderColor: palette.border,
          shadowColor: 'transparent',
        },
        wrapperStyle: { gap: space.md },
      },
      Input: {
        containerStyle: { paddingHorizontal: 0 },
        inputContainerStyle: {
          borderWidth: 1,
          borderRadius: radius.control,
          borderColor: palette.outline,
          backgroundColor: palette.background,
        },
        inputStyle: {
          ...typography.body,
          minHeight: TOUCH_SIZE + space.xs,
          minWidth: 0,
          padding: space.md,
          borderRadius: radius.control,
          color: palette.text,
        },
        placeholderTextColor: palette.muted,
        renderErrorMessage: false,
      },
    },
  });
}

/** The tokens, in the form that the UI kit takes. */
export const kitThemes = { dark: kitTheme(palettes.dark), light: kitTheme(palettes.light) };
