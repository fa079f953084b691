import { AppState } from 'react-native';

/** iOS is `inactive` under a system dialog or the app switcher, with the app still in sight. */
export const isInForeground = (): boolean => AppState.currentState !== 'background';

export function watchForeground(listener: (inForeground: boolean) => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => listener(state !== 'background'));
  return () => subscription.remove();
}
