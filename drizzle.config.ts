import { defineConfig } from 'drizzle-kit';

export default defineConfig({
  dialect: 'postgresql',
  casing: 'snake_case',
  schema: './backend/store/*-tables.ts',
  out: './backend/store/migrations',
});
