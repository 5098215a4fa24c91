import about from './about.json';
import account from './account.json';
import chat from './chat.json';
import child from './child.json';
import common from './common.json';
import errors from './errors.json';
import figures from './figures.json';
import guardians from './guardians.json';
import location from './location.json';
import parent from './parent.json';
import pictures from './pictures.json';
import player from './player.json';
import privacy from './privacy.json';
import profiles from './profiles.json';
import progress from './progress.json';
import reminders from './reminders.json';
import skillGuide from './skillGuide.json';
import skills from './skills.json';
import welcome from './welcome.json';
import { exercises } from './exercises';

export const mn = {
  about,
  account,
  chat,
  child,
  common,
  errors,
  exercises,
  figures,
  guardians,
  location,
  parent,
  pictures,
  player,
  privacy,
  profiles,
  progress,
  reminders,
  skillGuide,
  skills,
  welcome,
};
