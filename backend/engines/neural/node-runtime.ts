import { readFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { InferenceSession, Tensor } from 'onnxruntime-node';
import type { ModelSource } from '@/core/decoder';
import type { RunnableFiles } from './model-cache';

/** A step's products are too small to keep more threads busy. */
const MAX_THREADS = 4;

export const SESSION_OPTIONS: InferenceSession.SessionOptions = {
  intraOpNumThreads: Math.min(availableParallelism(), MAX_THREADS),
  graphOptimizationLevel: 'basic',
  // Shapes change at every step, so a plan for one run's memory is never used again.
  enableMemPattern: false,
  logSeverityLevel: 4,
  // Each session has its own threads, which would spin on while another session runs.
  extra: { session: { force_spinning_stop: '1' } },
};

export const onNodeRuntime = (files: RunnableFiles): ModelSource => ({
  Tensor,
  readText: (file) => readFile(files[file], 'utf8'),
  openSession: (file) => InferenceSession.create(files[file], SESSION_OPTIONS),
});
