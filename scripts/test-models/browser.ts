import { findChromium } from '../browser';
import { installSystemPackages, run } from '../commands';

if (!findChromium() && !installSystemPackages(['chromium', 'fonts-noto-color-emoji'])) {
  run('playwright', ['install', 'chromium']);
}
