export const ACCESS_TOKEN_MS = 15 * 60_000;
