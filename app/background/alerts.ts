import { pushGateway } from '@lib/device/pushGateway';
import { openPath } from '@lib/navigation/links';

// A tap can arrive before any screen exists. `openPath` holds it until one does.
pushGateway.handleTaps(openPath);
