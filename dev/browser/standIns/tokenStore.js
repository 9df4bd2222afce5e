const KEY = 'damson.tokens';

const tokenStore = {
    read: async () => JSON.parse(localStorage.getItem(KEY)),
    write: async tokens => localStorage.setItem(KEY, JSON.stringify(tokens)),
    clear: async () => localStorage.removeItem(KEY),
};

export default tokenStore;
