// The UI kit's types import this older package, which the app does not use.
declare module 'react-native-vector-icons/Icon' {
  import type { TextProps } from 'react-native';

  export type IconProps = TextProps & { name: string };
  export type IconButtonProps = IconProps;
}
