// Browsers and Jest run worklets as ordinary functions. On a phone they run on the UI thread, where
// calling an ordinary function crashes the app.
import { parseSync, transformSync, traverse } from '@babel/core';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const SOURCE_DIRECTORIES = ['app', 'components', 'core', 'hooks'];
const LIBRARY_WORKLETS = ['scheduleOnRN', 'withSpring', 'withTiming'];

/** The code of each worklet as a phone receives it, after React Compiler has run. */
function compileWorklets({ filename, code }) {
  const caller = { name: 'metro', bundler: 'metro', platform: 'ios', supportsReactCompiler: true };
  const output = transformSync(code, { filename, caller, compact: true }).code;
  return [...output.matchAll(/_init_data=\{code:(".*?"),location:/g)].map(([, literal]) =>
    JSON.parse(literal),
  );
}

function listWorkletNames({ filename, code }) {
  const names = [];
  traverse(parseSync(code, { filename }), {
    Function({ node, parent }) {
      const isWorklet = node.body.directives?.[0]?.value.value === 'worklet';
      if (isWorklet) names.push((node.id ?? parent.id)?.name);
    },
  });
  return names;
}

function listCapturedNames(worklet) {
  return /const\{([^}]*)\}=this\.__closure/.exec(worklet)?.[1].split(',') ?? [];
}

const sources = SOURCE_DIRECTORIES.flatMap((directory) =>
  readdirSync(directory, { recursive: true }).map((name) => path.resolve(directory, name)),
)
  .filter((filename) => /\.tsx?$/.test(filename))
  .map((filename) => ({ filename, code: readFileSync(filename, 'utf8') }))
  .filter(({ code }) => /'worklet'|react-native-(reanimated|gesture-handler)/.test(code));
const worklets = sources.flatMap(compileWorklets);

test('the sources compile to worklets that capture values', () => {
  expect(worklets.flatMap(listCapturedNames)).toContain('scheduleOnRN');
});

// React Compiler moves a callback that captures nothing to a module-level `_temp` function.
test('no worklet uses a callback that React Compiler has outlined', () => {
  const invalidWorklets = worklets.filter((worklet) =>
    listCapturedNames(worklet).some((name) => name.startsWith('_temp')),
  );
  expect(invalidWorklets).toEqual([]);
});

test('every captured function that a worklet calls is a worklet', () => {
  const workletNames = [...LIBRARY_WORKLETS, ...sources.flatMap(listWorkletNames)];
  const calledNames = worklets.flatMap((worklet) =>
    listCapturedNames(worklet).filter((name) => new RegExp(`[^\\w.]${name}\\(`).test(worklet)),
  );
  expect(calledNames.filter((name) => !workletNames.includes(name))).toEqual([]);
});

// Default values are evaluated before the captured values are unpacked.
test('no worklet has a default parameter', () => {
  expect(worklets.filter((worklet) => /^function \w+\([^)]*=/.test(worklet))).toEqual([]);
});
