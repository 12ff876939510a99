/** Awaits `beforeCall` ahead of each named async method of `target`, and returns `target`. */
export function interceptMethods(target, methodNames, beforeCall) {
  for (const methodName of methodNames) {
    const method = target[methodName];
    target[methodName] = async (...parameters) => {
      await beforeCall();
      return method(...parameters);
    };
  }
  return target;
}
