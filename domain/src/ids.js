import { v5 } from 'uuid';

const NAMESPACE = '6f1c1f0e-5d0b-4c58-9a55-da3507da3507';

/** The same id on phone and server for a record that follows from others, such as a badge. */
export const derivedId = (...parts) => v5(parts.join('/'), NAMESPACE);
