import type { AppTheme, ColorName } from '@styles/themes';

export type ButtonKind = 'filled' | 'tonal' | 'outlined' | 'text' | 'destructive';

const COLOR_NAMES: Record<ButtonKind | 'disabled', { content: ColorName; container?: ColorName }> =
  {
    filled: { content: 'onPrimary', container: 'primary' },
    tonal: { content: 'onPrimaryContainer', container: 'primaryContainer' },
    outlined: { content: 'primary' },
    text: { content: 'primary' },
    destructive: { content: 'onError', container: 'error' },
    disabled: { content: 'onSurfaceDisabled', container: 'surfaceDisabled' },
  };

export function getButtonColors({ colors }: AppTheme, kind: ButtonKind, isDisabled = false) {
  const { content, container } = COLOR_NAMES[isDisabled ? 'disabled' : kind];
  return {
    contentColor: content,
    containerStyle: {
      backgroundColor: container && COLOR_NAMES[kind].container ? colors[container] : 'transparent',
      borderColor: colors.outlineVariant,
      borderWidth: kind === 'outlined' ? 1 : 0,
    },
  };
}
