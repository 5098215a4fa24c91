import { authRoutes } from './auth';
import { chatRoutes } from './chat';
import { childRoutes } from './children';
import { familyRoutes } from './families';
import { healthRoutes } from './health';
import { locationRoutes } from './location';
import { practiceRoutes } from './practice';
import { progressRoutes } from './progress';

export const routes = [
  ...healthRoutes,
  ...authRoutes,
  ...familyRoutes,
  ...chatRoutes,
  ...childRoutes,
  ...locationRoutes,
  ...practiceRoutes,
  ...progressRoutes,
];
