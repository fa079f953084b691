import { SECOND } from '@safety/core/time';
import { AccessibilityInfo, Platform } from 'react-native';
import Toast from 'react-native-toast-message';

import { describeError } from './i18n/errors';
import type { IconName } from './theme/icons';
import type { Tone } from './theme/tokens';

export interface ToastContent {
  title: string;
  body?: string;
  icon: IconName;
  tone: Tone;
  /** Replaces the tone's colour on the edge and icon. */
  color?: string;
  onPress?(): void;
}

function show(content: ToastContent, seconds: number): void {
  Toast.show({ type: 'card', props: content, visibilityTime: seconds * SECOND });
  // Elsewhere the toast is a live region, which iOS does not have.
  if (Platform.OS === 'ios')
    AccessibilityInfo.announceForAccessibility([content.title, content.body].join(' '));
}

const problem = (title: string) => show({ title, icon: 'error-outline', tone: 'danger' }, 5);

export const toast = {
  success: (title: string, body?: string) => show({ title, body, icon: 'check-circle', tone: 'success' }, 3),
  problem,
  error: (error: unknown) => problem(describeError(error)),
  notice: (content: ToastContent) => show(content, 6),
};
