import path from 'node:path';
import ts from 'typescript';

// On a phone a worklet runs on the UI thread, where calling a plain function crashes the app. A browser shows nothing of it.

const workletHooks =
  /^use(AnimatedStyle|AnimatedProps|AnimatedReaction|DerivedValue|FrameCallback)$/;
const safeOnUiThread =
  /node_modules\/(typescript|react-native-(reanimated|worklets))\//;

const root = path.join(__dirname, '..');
const { fileNames, options } = ts.parseJsonConfigFileContent(
  ts.readConfigFile(path.join(root, 'tsconfig.json'), ts.sys.readFile).config,
  ts.sys,
  root,
);
const animated = fileNames.filter(
  name =>
    name.startsWith(path.join(root, 'src')) &&
    ts.sys.readFile(name).includes('react-native-reanimated'),
);
const faulty = path.join(__dirname, 'support/faultyWorklets.ts');
const program = ts.createProgram([...animated, faulty], options);
const checker = program.getTypeChecker();

function descendantsOf(node, found = []) {
  found.push(node);
  node.forEachChild(child => {
    descendantsOf(child, found);
  });
  return found;
}

const isMarked = node =>
  node.body?.statements?.[0]?.expression?.text === 'worklet';

const isWorklet = node =>
  ts.isFunctionLike(node) &&
  (isMarked(node) ||
    (ts.isCallExpression(node.parent) &&
      workletHooks.test(node.parent.expression.getText())));

function faultOf(declaration, worklet) {
  const file = declaration.getSourceFile();
  if (
    safeOnUiThread.test(file.fileName) ||
    ts.findAncestor(declaration, node => node === worklet)
  ) {
    return null;
  }
  if (!isMarked(declaration)) {
    return 'is not a worklet';
  }
  // A worklet copies what it uses at the moment it is made.
  const madeFirst =
    file === worklet.getSourceFile() &&
    worklet.pos < declaration.pos &&
    ts.findAncestor(worklet.parent, ts.isFunctionLike) ===
      ts.findAncestor(declaration.parent, ts.isFunctionLike);
  return madeFirst ? 'is defined too late' : null;
}

const workletsIn = name =>
  descendantsOf(program.getSourceFile(name)).filter(isWorklet);

const faultsIn = name =>
  workletsIn(name).flatMap(worklet =>
    descendantsOf(worklet.body)
      .filter(ts.isIdentifier)
      .flatMap(used => {
        const [signature] = checker
          .getTypeAtLocation(used)
          .getNonNullableType()
          .getCallSignatures();
        const handedBack = /^(scheduleOnRN|runOnJS)$/.test(
          used.parent.expression?.text,
        );
        const fault =
          signature?.declaration &&
          !handedBack &&
          faultOf(signature.declaration, worklet);
        return fault ? `${path.basename(name)}: ${used.text} ${fault}` : [];
      }),
  );

it('finds the calls that would crash', () => {
  expect(faultsIn(faulty)).toEqual([
    'faultyWorklets.ts: halved is defined too late',
    'faultyWorklets.ts: clamp is not a worklet',
    'faultyWorklets.ts: doubled is not a worklet',
  ]);
});

it('finds none in the app', () => {
  expect(animated.flatMap(workletsIn).length).toBeGreaterThan(0);
  expect(animated.flatMap(faultsIn)).toEqual([]);
});
