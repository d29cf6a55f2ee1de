import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './server/openapi.json',
  output: './integrations/api/generated',
  plugins: ['@hey-api/typescript', { name: 'zod', dates: { offset: true }, requests: false }],
});
