export async function addPlans() {}
