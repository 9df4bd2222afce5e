import { createContext, useContext } from 'react';

import { useOwnProfile } from '../queries/profile';

const MeContext = createContext(null);

export const MeProvider = ({ children }) => <MeContext value={useOwnProfile()}>{children}</MeContext>;

/** The signed-in user's profile, with her unsent changes. */
export const useMe = () => useContext(MeContext);
