import { InferenceSession, Tensor } from 'onnxruntime-react-native';
import { createDecoders, SESSION_OPTIONS } from './decoders';
import { storage, storedFile } from './storage';
import type { Runtime } from './types';

export const runtime: Runtime = {
  prepare: () => Promise.resolve(),
  translate: createDecoders((model) => ({
    Tensor,
    readText: (name) => storage.readText(model[name]),
    // The runtime drops "file://" but leaves escapes such as %20.
    openSession: (name) =>
      InferenceSession.create(decodeURI(storedFile(model[name]).uri), SESSION_OPTIONS),
  })),
};
