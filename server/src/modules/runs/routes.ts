import { createRouter } from '../../http/router.ts';

export const runRoutes = createRouter();
