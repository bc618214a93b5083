/** Returns the previous result of `compute` for as long as every parameter keeps its identity. */
export function memoizeLast<Parameters extends unknown[], Result>(
  compute: (...parameters: Parameters) => Result,
): (...parameters: Parameters) => Result {
  let lastCall: { parameters: Parameters; result: Result } | undefined;
  return (...parameters) => {
    if (!lastCall?.parameters.every((parameter, index) => parameter === parameters[index])) {
      lastCall = { parameters, result: compute(...parameters) };
    }
    return lastCall.result;
  };
}
