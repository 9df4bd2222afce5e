import * as auth from '../api/auth';
import { useSession } from '../context/SessionContext';

/** What someone who is signed out can do. Each needs a connection, and rejects with the server's refusal. */
export const useAuth = () => {
    const { publicHttp, signIn } = useSession();
    const signingIn = request => async input => signIn(await request(publicHttp, input));

    return {
        signUp: signingIn(auth.signUp),
        signInWithPassword: signingIn(auth.logIn),
        signInByMail: signingIn(auth.proveAddress),
        resetPassword: signingIn(auth.resetPassword),
        mailSignInCode: email => auth.mailSignInCode(publicHttp, email),
        mailResetCode: email => auth.mailResetCode(publicHttp, email),
    };
};
