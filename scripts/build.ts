import { buildBrowserApp } from './build/browser-app';
import { buildServer } from './build/server';

// tsx scripts/build.ts [server|web]
const only = process.argv[2];
if (only !== 'web') await buildServer();
if (only !== 'server') await buildBrowserApp();
