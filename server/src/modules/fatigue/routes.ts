import { createRouter } from '../../http/router.ts';

export const fatigueRoutes = createRouter();
