const useHealthSync = () => null;

export default useHealthSync;
