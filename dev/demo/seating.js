export async function addSeating() {}
