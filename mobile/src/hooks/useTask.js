import { useRef, useState } from 'react';

import { explain } from '../i18n/explain';

/** A button's work outside a form: `run` does it one at a time, and `problem` words its last failure. */
const useTask = work => {
    const [state, setState] = useState({ isRunning: false, problem: null });
    const isBusy = useRef(false);

    const run = async (...values) => {
        if (isBusy.current) {
            return;
        }
        isBusy.current = true;
        setState({ isRunning: true, problem: null });
        const problem = await work(...values).then(() => null, explain);
        isBusy.current = false;
        setState({ isRunning: false, problem });
    };

    return { ...state, run };
};

export default useTask;
