export const useUnreadCounts = () => ({ total: 0, byClient: {} });
