import { createRouter } from '../../http/router.ts';
import { exportRoutes } from './exportRoutes.ts';
import { rowRoutes } from './rowRoutes.ts';
import { summaryRoutes } from './summaryRoutes.ts';
import { workRestRoutes } from './workRestRoutes.ts';

export const reportRoutes = createRouter();

reportRoutes.route('/', summaryRoutes);
reportRoutes.route('/', rowRoutes);
reportRoutes.route('/', exportRoutes);
reportRoutes.route('/', workRestRoutes);
