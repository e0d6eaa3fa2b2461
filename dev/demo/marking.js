export async function addResults() {}
