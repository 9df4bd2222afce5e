import './page.css';

import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';

import App from '../../mobile/App';
import { MARK } from '../../mobile/src/theme/mark';
import Desk from './desk/Desk';
import Mailbox from './desk/Mailbox';
import nameSheets from './nameSheets';
import services from './services';
import Watch from './watch/Watch';

const ON_THEIR_OWN = { '/mailbox': Mailbox, '/watch': Watch };

// As on a phone, a tab that is not in front is taken off the screen, and so out of the keyboard's reach.
enableScreens();
nameSheets();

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
