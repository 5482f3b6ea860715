/**
 * `effect` is how much of the faulty operation happens. `outcome` is what follows: `error` rejects
 * that call only, `crash` rejects every later call too, and `silent` reports success.
 */
export const FAULT_KINDS = [
  { effect: 'none', outcome: 'error' },
  { effect: 'none', outcome: 'crash' },
  { effect: 'complete', outcome: 'error' },
  { effect: 'partial', outcome: 'error' },
  { effect: 'partial', outcome: 'crash' },
  { effect: 'partial', outcome: 'silent' },
];

const truncateBytes = (content, fraction) => {
  const bytes = Buffer.from(content);
  return bytes.subarray(0, Math.floor(bytes.length * fraction));
};

const writePrefix = (files, fraction, path, content) =>
  files.writeBytes(path, truncateBytes(content, fraction));

const PARTIAL_EFFECTS = {
  writeText: writePrefix,
  writeBytes: writePrefix,
  appendBytes: (files, fraction, path, bytes) =>
    files.appendBytes(path, truncateBytes(bytes, fraction)),
  copyFile: async (files, fraction, source, destination) =>
    writePrefix(files, fraction, destination, await files.readBytes(source)),
  async deletePath(files, fraction, path) {
    const names = await files.listDirectory(path);
    for (const name of names.slice(0, Math.floor(names.length * fraction))) {
      await files.deletePath(`${path}/${name}`);
    }
  },
};

const ATOMIC_MUTATIONS = ['renameFile', 'setItem'];

export function canFaultOccur({ effect, outcome }, methodName) {
  if (effect === 'none') return true;
  if (outcome === 'silent' && methodName === 'deletePath') return false;
  const isAtomicMutation = effect === 'complete' && ATOMIC_MUTATIONS.includes(methodName);
  return isAtomicMutation || methodName in PARTIAL_EFFECTS;
}

/** Wraps the file and key-value stores of `services`. Calls are recorded from `startRecording` on. */
export function createFaultInjector(services) {
  let methodNames = [];
  let fault = null;
  let hasCrashed = false;

  async function runMethod(port, methodName, args) {
    if (hasCrashed) throw new Error(`${methodName} was called after the simulated crash`);
    const operationIndex = methodNames.push(methodName) - 1;
    if (operationIndex !== fault?.operationIndex) return port[methodName](...args);

    if (fault.effect === 'complete') await port[methodName](...args);
    if (fault.effect === 'partial')
      await PARTIAL_EFFECTS[methodName](port, fault.fraction, ...args);
    hasCrashed = fault.outcome === 'crash';
    if (fault.outcome !== 'silent') throw new Error(`Simulated fault in ${methodName}`);
  }

  const wrapPort = (port) =>
    Object.fromEntries(
      Object.keys(port).map((name) => [name, (...args) => runMethod(port, name, args)]),
    );

  return {
    services: {
      ...services,
      files: wrapPort(services.files),
      keyValues: wrapPort(services.keyValues),
    },
    getMethodNames: () => methodNames,
    /** `nextFault` is a fault kind with `operationIndex` and `fraction`, or null. */
    startRecording(nextFault) {
      methodNames = [];
      fault = nextFault;
    },
  };
}
