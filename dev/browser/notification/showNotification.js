import './notification.css';

import { createRoot } from 'react-dom/client';

import { MARK } from '../../../mobile/src/theme/mark';

const icon = `data:image/svg+xml,${encodeURIComponent(MARK)}`;

/** A banner over the app, as on a phone, and the browser's own notification while the page is hidden. */
export const showNotification = ({ id, title, body }, onTap) => {
    const host = document.body.appendChild(document.createElement('div'));
    const root = createRoot(host);
    const system = document.hidden ? new Notification(title, { body, icon, tag: id }) : null;

    const close = () => {
        system?.close();
        root.unmount();
        host.remove();
    };
    const open = () => {
        close();
        window.focus();
        onTap();
    };

    system?.addEventListener('click', open);
    root.render(
        <aside className="notification" role="alert" aria-label="Notification">
            <button onClick={open}>
                <img src={icon} alt="" />
                <span>
                    <strong>{title}</strong> {body}
                </span>
            </button>
            <button aria-label="Dismiss" onClick={close}>
                ×
            </button>
        </aside>,
    );
    return { close };
};
