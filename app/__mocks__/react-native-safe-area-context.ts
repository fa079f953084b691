import { createContext } from 'react';

const insets = { top: 24, right: 0, bottom: 16, left: 0 };
const frame = { x: 0, y: 0, width: 360, height: 640 };

export const initialWindowMetrics = { insets, frame };
export const SafeAreaInsetsContext = createContext(insets);
export const SafeAreaFrameContext = createContext(frame);
export const SafeAreaProvider = ({ children }) => children;
export const SafeAreaView = SafeAreaProvider;
export const useSafeAreaInsets = () => insets;
export const useSafeAreaFrame = () => frame;
