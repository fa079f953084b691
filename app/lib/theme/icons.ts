export type { MaterialIconsIconName as IconName } from '@react-native-vector-icons/material-icons';
