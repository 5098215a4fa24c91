export const rooms = {
  /** Carries the chat and nothing else. */
  family: (familyId: string) => `family:${familyId}`,
  guardians: (familyId: string) => `guardians:${familyId}`,
  child: (childId: string) => `child:${childId}`,
};
