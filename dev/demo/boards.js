export async function addBoards() {}
