import { defineRoute } from '../router';

export const healthRoutes = [
  defineRoute('get', '/health', async () => ({ status: 'ok' as const })),
];
