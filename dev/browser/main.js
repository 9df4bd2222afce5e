import './page.css';

import { createRoot } from 'react-dom/client';

import App from '../../mobile/App';
import { MARK } from '../../mobile/src/theme/mark';
import Desk from './desk/Desk';
import Mailbox from './desk/Mailbox';
import services from './services';

document.querySelector('link[rel=icon]').href = `data:image/svg+xml,${encodeURIComponent(MARK)}`;

const page = () => {
    if (location.pathname === '/mailbox') {
        return (
            <main className="desk">
                <Mailbox />
            </main>
        );
    }
    // The desk shows this same page in a frame, where the window is a phone's size.
    return window.innerWidth >= 900 ? <Desk /> : <App services={services} />;
};

createRoot(document.getElementById('root')).render(page());
