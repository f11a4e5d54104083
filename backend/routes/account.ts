import { Hono } from 'hono';
import type { Services } from '@/backend/services';

export const accountRoutes = (_services: Services) => new Hono();
