import type { ComponentProps, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

type Props = Omit<ComponentProps<typeof TouchableRipple>, 'children' | 'style'> & {
  label: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** A pressable area with a ripple that is clipped to its shape. Its default role is button. */
export function Touchable({ label, children, ...rippleProps }: Props) {
  return (
    <TouchableRipple borderless role="button" aria-label={label} {...rippleProps}>
      <>{children}</>
    </TouchableRipple>
  );
}
