import { Hono } from 'hono';
import type { Services } from '@/backend/services';

export const packRoutes = (_services: Services) => new Hono();
