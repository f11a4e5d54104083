import { homedir } from 'node:os';
import path from 'node:path';

export const LANGUAGE_TOOL_VERSION = '6.8';

/** Where the set-up puts LanguageTool's jars. `npm ci` and a new clone leave it alone. */
export const LANGUAGE_TOOL_HOME = path.join(
  homedir(),
  '.translator-ai-tutor',
  `languagetool-${LANGUAGE_TOOL_VERSION}`,
);
