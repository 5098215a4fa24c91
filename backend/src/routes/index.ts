import { accountRoutes } from './account';
import { authRoutes } from './auth';
import { chatRoutes } from './chat';
import { childRoutes } from './children';
import { deviceRoutes } from './devices';
import { familyRoutes } from './families';
import { guardianRoutes } from './guardians';
import { healthRoutes } from './health';
import { invitationRoutes } from './invitations';
import { locationRoutes } from './location';
import { practiceRoutes } from './practice';
import { progressRoutes } from './progress';
import { recoveryRoutes } from './recovery';
import { reminderRoutes } from './reminders';
import { sharedDeviceRoutes } from './sharedDevice';

export const routes = [
  ...healthRoutes,
  ...authRoutes,
  ...recoveryRoutes,
  ...accountRoutes,
  ...deviceRoutes,
  ...familyRoutes,
  ...guardianRoutes,
  ...invitationRoutes,
  ...chatRoutes,
  ...childRoutes,
  ...locationRoutes,
  ...practiceRoutes,
  ...progressRoutes,
  ...reminderRoutes,
  ...sharedDeviceRoutes,
];
