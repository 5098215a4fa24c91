export const sampleParent = {
  email: 'parent@example.com',
  password: 'little-foal',
};

export const sampleGuardian = { ...sampleParent, email: 'dad@example.com' };

export const SAMPLE_PIN = '1234';

export const sampleChildren = [
  {
    nickname: 'Temuulen',
    age: 8,
    avatar: 'fox',
    code: 'TTT888',
    ability: 6,
    daysOfHistory: 35,
  },
  {
    nickname: 'Nomin',
    age: 13,
    avatar: 'owl',
    code: 'HHH333',
    ability: 10,
    daysOfHistory: 63,
  },
  {
    nickname: 'Anu',
    age: 4,
    avatar: 'rabbit-face',
    code: 'AAA444',
    ability: 3,
    daysOfHistory: 0,
  },
] as const;
