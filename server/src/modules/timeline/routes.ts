import { createRouter } from '../../http/router.ts';

export const timelineRoutes = createRouter();
