export interface Log {
  /** For the operator's terminal. Never pass a user's text. */
  info(message: string): void;
  fault(where: string, error: unknown): void;
}

export function createLog(write: (line: string) => void): Log {
  return {
    info: write,
    fault(where, error) {
      // Libraries quote their input in messages, so only the kind and the stack frames are kept.
      const stack = error instanceof Error ? (error.stack ?? '').replace(error.message, '') : '';
      const frames = stack.split('\n').filter((line) => /^\s+at /.test(line));
      const kind = error instanceof Error ? error.name : typeof error;
      const code = error instanceof Error && 'code' in error ? ` (${String(error.code)})` : '';
      write([`${where}: ${kind}${code}`, ...frames].join('\n'));
    },
  };
}
