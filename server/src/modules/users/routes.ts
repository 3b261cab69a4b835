import { createRouter } from '../../http/router.ts';

export const userRoutes = createRouter();
