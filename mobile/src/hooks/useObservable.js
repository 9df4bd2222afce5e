import { useSyncExternalStore } from 'react';

/** Renders again only when what `select` picks has changed. */
const useObservable = (source, select = value => value) =>
    useSyncExternalStore(source.subscribe, () => select(source.get()));

export default useObservable;
