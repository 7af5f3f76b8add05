export async function sendContractReminders(): Promise<void> {}
