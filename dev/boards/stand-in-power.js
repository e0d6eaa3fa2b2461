/** Counts shutdowns, and switches nothing off. */
export function standInPower() {
  return {
    shutdowns: 0,
    async shutDown() {
      this.shutdowns += 1;
    },
  };
}
