import { execFile } from "node:child_process";
import { promisify } from "node:util";

/** The real power switch. `shutDown` resolves once the system has agreed, or rejects with its reason. */
export const systemPower = {
  async shutDown() {
    try {
      await promisify(execFile)("systemctl", ["poweroff", "--no-ask-password"], {
        timeout: 20_000,
      });
    } catch (error) {
      throw new Error(error.stderr?.trim() || error.message, { cause: error });
    }
  },
};
