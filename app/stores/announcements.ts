import { isInForeground } from '@lib/device/foreground';
import { pushGateway } from '@lib/device/pushGateway';
import type { LocalNotification } from '@lib/device/pushGatewayTypes';
import { openPath } from '@lib/navigation/links';
import type { IconName } from '@lib/theme/icons';
import { toast } from '@lib/toast';

export interface Announcement extends LocalNotification {
  icon: IconName;
}

/** A toast while the app is in sight, and a notification otherwise. Either opens `path`. */
export function announce({ icon, ...notification }: Announcement): void {
  const { title, body, path } = notification;
  if (isInForeground()) toast.notice({ title, body, icon, tone: 'accent', onPress: () => openPath(path) });
  // An alert that the system refuses to show is still in the recent list.
  else pushGateway.show(notification).catch(() => {});
}

export const askToNotify = () => pushGateway.register();
