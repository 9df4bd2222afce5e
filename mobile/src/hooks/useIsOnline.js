import { online } from '../offline/connectivity';
import useObservable from './useObservable';

const useIsOnline = () => useObservable(online);

export default useIsOnline;
