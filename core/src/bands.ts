/** Ages 3–5, 6–9 and 10–15. */
export const ageBands = ['little', 'middle', 'teen'] as const;
export type AgeBand = (typeof ageBands)[number];

export function bandForAge(age: number): AgeBand {
  if (age < 6) {
    return 'little';
  }
  return age < 10 ? 'middle' : 'teen';
}

export const AGE_MIN = 3;
const AGE_MAX = 15;

/** Checked only when a birth date is entered: a child who turns 16 keeps everything. */
export const isAgeAdmitted = (age: number) => age >= AGE_MIN && age <= AGE_MAX;
