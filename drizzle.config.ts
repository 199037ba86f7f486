import { defineConfig } from 'drizzle-kit';

export default defineConfig({
  dialect: 'sqlite',
  schema: './client/db/schema.ts',
  out: './client/db/migrations',
});
