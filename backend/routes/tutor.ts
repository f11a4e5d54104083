import { Hono } from 'hono';
import type { Services } from '@/backend/services';

export const tutorRoutes = (_services: Services) => new Hono();
