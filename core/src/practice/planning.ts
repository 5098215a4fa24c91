import { clamp, compact, sortBy, zip } from 'es-toolkit';
import type { SkillLevel } from '../api/practice';
import { bandForAge } from '../bands';
import { mondayOf, type Day } from '../days';
import { exercisesFor, placementExerciseFor } from '../exercises';
import { skillKeys, type BySkill, type SkillKey } from '../skills';

export const planReasons = [
  'lowestLevel',
  'notThisWeek',
  'longestAgo',
  'extraRound',
] as const;

export interface PlannedExercise {
  skillKey: SkillKey;
  exerciseId: string;
  reason: (typeof planReasons)[number];
}

type Skills = BySkill<SkillLevel>;

const WEAKEST = 3;
const MOST_OTHERS = 4;
const usualOthers = { little: 4, middle: 3, teen: 2 };

const weakestFirst = (skills: Skills, keys: readonly SkillKey[]) =>
  [...keys].sort(
    (one, other) =>
      skills[one].level - skills[other].level ||
      skills[one].rollingAccuracy - skills[other].rollingAccuracy ||
      skillKeys.indexOf(one) - skillKeys.indexOf(other),
  );

/** A date after today came from a wrong clock, and must not keep its skill out of the plans. */
const lastPractised = ({ practisedOn }: SkillLevel, today: Day) =>
  practisedOn !== null && practisedOn <= today ? practisedOn : '';

const longestAgoFirst = (
  skills: Skills,
  keys: readonly SkillKey[],
  today: Day,
) =>
  sortBy(
    keys.map(key => ({ key, day: lastPractised(skills[key], today) })),
    ['day'],
  ).map(({ key }) => key);

function planExercise(
  skills: Skills,
  skillKey: SkillKey,
  age: number,
  reason: PlannedExercise['reason'],
): PlannedExercise {
  const [leastRecent] = sortBy(exercisesFor(skillKey, age), [
    ({ id }) => skills[skillKey].recentExercises.indexOf(id),
    // Of those never practised, the placement test has already played this one.
    exercise => exercise === placementExerciseFor(skillKey, age),
  ]);
  return { skillKey, exerciseId: leastRecent.id, reason };
}

/** The three weakest skills and two to four others, so that two plans cover all ten in a week. */
export function planSession(
  skills: Skills,
  age: number,
  today: Day,
): PlannedExercise[] {
  const monday = mondayOf(today);
  const isDue = (key: SkillKey) => lastPractised(skills[key], today) < monday;

  const weakest = weakestFirst(skills, skillKeys).slice(0, WEAKEST);
  const rest = longestAgoFirst(
    skills,
    skillKeys.filter(key => !weakest.includes(key)),
    today,
  );
  const count = clamp(
    rest.filter(isDue).length,
    usualOthers[bandForAge(age)],
    MOST_OTHERS,
  );
  const strongestFirst = weakestFirst(skills, rest.slice(0, count)).reverse();

  // Taking turns opens on a strength and keeps the weakest apart.
  return compact(
    zip(
      strongestFirst.map(key =>
        planExercise(
          skills,
          key,
          age,
          isDue(key) ? 'notThisWeek' : 'longestAgo',
        ),
      ),
      weakest.map(key => planExercise(skills, key, age, 'lowestLevel')),
    ).flat(),
  );
}

export function planExtraRound(
  skills: Skills,
  age: number,
  today: Day,
): PlannedExercise {
  const [skillKey] = longestAgoFirst(
    skills,
    weakestFirst(skills, skillKeys),
    today,
  );
  return planExercise(skills, skillKey, age, 'extraRound');
}
