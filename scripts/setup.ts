import { attempt, scriptsIn } from './commands';

// The backend runs without any one basic engine, so a failed step does not fail the set-up.
for (const script of scriptsIn('scripts/setup')) {
  if (!attempt('tsx', [script])) console.log(`${script} did not finish; set-up goes on.`);
}
