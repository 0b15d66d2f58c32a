/**
 * Returns a function that has `members`. Its result and each other property is again a stub, so
 * awaiting a stub never finishes, like a native call that is still pending.
 */
export function createStub(members: object = {}): object {
  const target = Object.assign(() => createStub(), members)
  return new Proxy(target, {
    get: (_target, key) =>
      key in target || typeof key === "symbol" ? Reflect.get(target, key) : createStub(),
  })
}
