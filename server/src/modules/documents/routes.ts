import { createRouter } from '../../http/router.ts';

export const documentRoutes = createRouter();
