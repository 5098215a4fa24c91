import { authRoutes } from './auth';
import { childRoutes } from './children';
import { familyRoutes } from './families';
import { healthRoutes } from './health';
import { locationRoutes } from './location';
import { practiceRoutes } from './practice';

export const routes = [
  ...healthRoutes,
  ...authRoutes,
  ...familyRoutes,
  ...childRoutes,
  ...locationRoutes,
  ...practiceRoutes,
];
