const project = name => ({
  displayName: name,
  testMatch: [`<rootDir>/${name}/test/**/*.test.ts`],
  transform: { '\\.[jt]sx?$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  // Looking a global up through Jest's sandbox is slow, and the solvers lean on Math.
  sandboxInjectedGlobals: ['Math'],
});

export default { projects: ['core', 'client', 'backend'].map(project) };
