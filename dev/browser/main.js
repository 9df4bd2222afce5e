import './page.css';

import { createRoot } from 'react-dom/client';

import App from '../../mobile/App';
import { MARK } from '../../mobile/src/theme/mark';
import Desk from './desk/Desk';
import Mailbox from './desk/Mailbox';
import services from './services';
import Watch from './watch/Watch';

const ON_THEIR_OWN = { '/mailbox': Mailbox, '/watch': Watch };

document.querySelector('link[rel=icon]').href = `data:image/svg+xml,${encodeURIComponent(MARK)}`;

const page = () => {
    const Part = ON_THEIR_OWN[location.pathname];
    if (Part) {
        return (
            <main className="desk">
                <Part />
            </main>
        );
    }
    // The desk shows this same page in a frame, where the window is a phone's size.
    return window.innerWidth >= 900 ? <Desk /> : <App services={services} />;
};

createRoot(document.getElementById('root')).render(page());
