import { availableParallelism } from 'node:os';

const project = name => ({
  displayName: name,
  testMatch: [`<rootDir>/${name}/test/**/*.test.ts`],
  transform: {
    '\\.[jt]sx?$': [
      '@swc/jest',
      {
        jsc: {
          target: 'es2022',
          transform: { react: { runtime: 'automatic' } },
        },
      },
    ],
  },
  // These ship as ES modules only.
  transformIgnorePatterns: ['/node_modules/(?!(@noble|node-pg-migrate)/)'],
  // Looking a global up through Jest's sandbox is slow, and the generators use these in their inner loops.
  sandboxInjectedGlobals: [
    'Array',
    'Boolean',
    'Infinity',
    'Map',
    'Math',
    'Number',
    'Object',
    'Set',
    'String',
    'Uint8Array',
  ],
});

export default {
  testTimeout: 120_000,
  // Each worker holds a connection pool, and PostgreSQL allows 100 connections by default.
  maxWorkers: Math.min(availableParallelism(), 3),
  projects: ['core', 'client', 'backend'].map(project),
};
