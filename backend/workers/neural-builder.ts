import { buildModel } from '@/backend/engines/neural/build-model';
import { serveCalls } from '@/backend/engines/worker-host';

serveCalls(buildModel);
