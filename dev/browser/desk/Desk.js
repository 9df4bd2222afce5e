import './desk.css';

import { LOGINS, PASSWORD } from '../../logins';
import Watch from '../watch/Watch';
import Mailbox from './Mailbox';

const Desk = () => (
    <main className="desk">
        <iframe className="phone" name="phone" title="Damson" src={location.href} />
        <Watch />
        <aside>
            <section>
                <h2>Test logins</h2>
                {Object.values(LOGINS).map(({ email, about }) => (
                    <p key={email}>
                        <code>{email}</code>
                        <small>{about}</small>
                    </p>
                ))}
                <p>
                    <code>{PASSWORD}</code>
                    <small>The password for all of them</small>
                </p>
            </section>
            <Mailbox />
        </aside>
    </main>
);

export default Desk;
