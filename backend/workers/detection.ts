import {
  CLASSIFIERS,
  type ClassifierName,
  type Scores,
} from '@/backend/engines/detection/classifiers';
import { serveCalls } from '@/backend/engines/worker-host';

const loading = CLASSIFIERS[process.argv[2] as ClassifierName]();

serveCalls<string[], Scores[]>(async (texts) => texts.map(await loading));
