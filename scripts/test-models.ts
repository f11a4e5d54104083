import { run, scriptsIn } from './commands';

for (const script of scriptsIn('scripts/test-models')) run('tsx', [script]);
