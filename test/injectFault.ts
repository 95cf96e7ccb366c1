const STORAGE_DEPENDENCY_NAMES = ['sqlDriver', 'fileStore', 'zipArchiver', 'documentPicker', 'keyValueStore'];
const SYNCHRONOUS_METHOD_NAMES = ['getFileUri'];

function wrapMethods(dependency, beforeCall) {
  const wrappedEntries = Object.entries(dependency)
    .filter(([name, value]) => typeof value === 'function' && !SYNCHRONOUS_METHOD_NAMES.includes(name))
    .map(([name, method]) => [
      name,
      async (...parameters) => {
        beforeCall(name);
        return method(...parameters);
      },
    ]);
  return { ...dependency, ...Object.fromEntries(wrappedEntries) };
}

/**
 * Returns `dependencies` on the storage of `context`. After `fault.isArmed` is set, the SQL statement or file
 * operation at `faultIndex` rejects. In the mode `crash` every later one rejects too, so no cleanup takes effect.
 */
export function injectFault(context, mode, faultIndex) {
  const fault = { isArmed: false, hasOccurred: false };
  let callIndex = 0;

  function throwAtFaultIndex(methodName) {
    if (!fault.isArmed) return;
    const shouldFail = callIndex === faultIndex || (mode === 'crash' && fault.hasOccurred);
    callIndex += 1;
    if (!shouldFail) return;
    fault.hasOccurred = true;
    throw new Error(`injected fault in ${methodName}`);
  }

  const wrappedEntries = STORAGE_DEPENDENCY_NAMES.map(name => [
    name,
    wrapMethods(context[name], throwAtFaultIndex),
  ]);
  return { fault, dependencies: { ...context, ...Object.fromEntries(wrappedEntries) } };
}
