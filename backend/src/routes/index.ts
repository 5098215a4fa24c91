import { authRoutes } from './auth';
import { childRoutes } from './children';
import { familyRoutes } from './families';
import { healthRoutes } from './health';
import { practiceRoutes } from './practice';

export const routes = [
  ...healthRoutes,
  ...authRoutes,
  ...familyRoutes,
  ...childRoutes,
  ...practiceRoutes,
];
