/** Ages 3–5, 6–9 and 10–15. */
export const ageBands = ['little', 'middle', 'teen'] as const;
export type AgeBand = (typeof ageBands)[number];

export function bandForAge(age: number): AgeBand {
  if (age < 6) {
    return 'little';
  }
  return age < 10 ? 'middle' : 'teen';
}
