import { useEffect, useRef } from 'react';

/** A ref to `value` as of the last render, for a callback that outlives the render that made it. */
const useLatest = value => {
    const latest = useRef(value);
    useEffect(() => {
        latest.current = value;
    });
    return latest;
};

export default useLatest;
