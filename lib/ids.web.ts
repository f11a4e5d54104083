import { v4 } from 'uuid';

// A page on plain HTTP, as on a local network, has no `crypto.randomUUID`.
export const newId = (): string => v4();
