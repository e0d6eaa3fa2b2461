import { Refusal } from "@chalkbell/shared/errors/index.js";

export default async function runTask({ moduleUrl, input }) {
  const { default: task } = await import(moduleUrl);
  try {
    return { output: await task(input) };
  } catch (error) {
    // A thrown error loses its class and fields on the way to the main thread.
    if (error instanceof Refusal) return { refusal: { code: error.code, details: error.details } };
    throw error;
  }
}
