const { copyFileSync, mkdirSync } = require('node:fs');
const { join } = require('node:path');

const { withDangerousMod } = require('expo/config-plugins');

/** Notifee has no config plugin, and Android draws a full-colour status icon as a blank square. */
module.exports = (config) =>
  withDangerousMod(config, [
    'android',
    (mod) => {
      const { projectRoot, platformProjectRoot } = mod.modRequest;
      const drawables = join(platformProjectRoot, 'app/src/main/res/drawable-xxxhdpi');
      mkdirSync(drawables, { recursive: true });
      copyFileSync(join(projectRoot, 'assets/notification.png'), join(drawables, 'ic_notification.png'));
      return mod;
    },
  ]);
