/** Gives `operation` the contract of a native call: it runs later, and rejects instead of throwing. */
export function makeAsync<Parameters extends unknown[], Result>(
  operation: (...parameters: Parameters) => Result,
): (...parameters: Parameters) => Promise<Result> {
  return (...parameters) => Promise.resolve().then(() => operation(...parameters));
}
