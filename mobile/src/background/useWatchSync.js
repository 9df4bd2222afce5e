const useWatchSync = () => null;

export default useWatchSync;
