const forbidWorkspaces = (...names) => ({
  regex: `^(@unaga/|(\\.\\./)+)(${['dev', 'scripts', 'test', ...names].join('|')})(/|$)`,
  message: 'Imports run one way: dev → client, backend → core.',
});

/** `layers` are the parts of `src`, lowest first. Each may import only types from a later one. */
const workspaces = {
  core: {
    patterns: [
      forbidWorkspaces('backend', 'client'),
      { regex: '^(react|node:)', message: 'core has no React and no I/O.' },
    ],
    layers: ['pictures', 'exercises', 'practice', 'api'],
  },
  backend: {
    patterns: [forbidWorkspaces('client')],
    layers: [
      'db',
      'mail',
      'http',
      'auth',
      'practice',
      'live',
      'chat',
      'jobs',
      'routes',
    ],
  },
  client: {
    patterns: [
      forbidWorkspaces('backend'),
      {
        regex: '/device/native/',
        message: 'Only main.tsx creates the native adapters.',
      },
    ],
    layers: [
      'lib',
      'theme',
      'i18n',
      'device',
      'storage',
      'api',
      'store',
      'sync',
      'chat',
      'profiles',
      'reminders',
      'sharing',
      'runtime',
      'audio',
      'hooks',
      'components',
      'player',
      'screens|navigation',
    ],
  },
};

const restrictImports = (glob, patterns) => ({
  files: [glob],
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

function createWorkspaceConfigs([name, { patterns, layers }]) {
  const layerConfigs = layers.slice(0, -1).map((layer, index) =>
    restrictImports(`${name}/src/${layer}/**`, [
      ...patterns,
      {
        regex: `^(\\.\\./)+(${layers.slice(index + 1).join('|')})(/|$)`,
        allowTypeImports: true,
        message: `It is above ${layer} in the layers of eslint.imports.js.`,
      },
    ]),
  );
  return [restrictImports(`${name}/src/**`, patterns), ...layerConfigs];
}

export const importDirections = [
  ...Object.entries(workspaces).flatMap(createWorkspaceConfigs),
  restrictImports('client/src/main.tsx', [forbidWorkspaces('backend')]),
];
