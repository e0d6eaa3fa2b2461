import * as workletsLibrary from "react-native-worklets";

const isWorklet = (value) => Boolean(value?.__workletHash);

/**
 * The names of the ordinary functions that a worklet calls, itself or through other worklets. Jest
 * runs such a call, and a phone crashes on it. This reads what the Babel plugin hands the UI thread.
 */
export function ordinaryCallsOf(worklet, name = worklet.name) {
  if (Object.values(workletsLibrary).includes(worklet)) return [];
  if (!isWorklet(worklet)) return [name];
  return Object.entries(worklet.__closure)
    .filter(([captured]) => new RegExp(`\\b${captured}\\(`).test(worklet.__initData.code))
    .flatMap(([captured, value]) => ordinaryCallsOf(value, captured));
}
