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
  transformIgnorePatterns: ['/node_modules/(?!(@noble|jose|node-pg-migrate)/)'],
  // Looking a global up through Jest's sandbox is slow, and the solvers lean on Math.
  sandboxInjectedGlobals: ['Math'],
});

export default {
  testTimeout: 120_000,
  projects: ['core', 'client', 'backend'].map(project),
};
