export const addStarterLibrary = async () => null;
