/** In catalogue order, which is also the order of the placement test and the radar. */
export const skillKeys = [
  'attention',
  'working_memory',
  'logic',
  'spatial',
  'processing_speed',
  'planning',
  'emotion_recognition',
  'inhibition',
  'flexibility',
  'visual_memory',
] as const;

export type SkillKey = (typeof skillKeys)[number];
export type BySkill<Value> = Record<SkillKey, Value>;

export const LEVEL_MIN = 1;
export const LEVEL_MAX = 20;

export function bySkill<Value>(valueOf: (skill: SkillKey) => Value) {
  return Object.fromEntries(
    skillKeys.map(skill => [skill, valueOf(skill)]),
  ) as BySkill<Value>;
}
