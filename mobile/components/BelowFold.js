import { useDeferredValue } from 'react';

/** For what she must scroll to see. It renders just after the rest is on screen, so it must hold no text field. */
const BelowFold = ({ children }) => useDeferredValue(children, null);

export default BelowFold;
