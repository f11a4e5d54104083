import { hasCommand, installSystemPackages } from '../commands';

// The tests start servers of their own, in temporary folders.
if (!hasCommand('initdb') && !installSystemPackages(['postgresql', 'procps'])) {
  throw new Error('The tests need PostgreSQL. Install it so that `initdb` is on the PATH.');
}
