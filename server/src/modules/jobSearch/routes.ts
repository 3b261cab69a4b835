import { createRouter } from '../../http/router.ts';

export const jobSearchRoutes = createRouter();
