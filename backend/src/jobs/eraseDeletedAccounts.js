export const eraseDeletedAccounts = async () => null;
