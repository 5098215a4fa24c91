import child from './child.json';
import common from './common.json';
import errors from './errors.json';
import parent from './parent.json';
import player from './player.json';
import skills from './skills.json';
import welcome from './welcome.json';
import { exercises } from './exercises';

export const mn = {
  child,
  common,
  errors,
  exercises,
  parent,
  player,
  skills,
  welcome,
};
