import { createRouter } from '../../http/router.ts';

export const messageRoutes = createRouter();
