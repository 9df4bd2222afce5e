import { createRoot } from 'react-dom/client';

import SystemDialog from '../SystemDialog';

const confirm = ({ message, ...question }) =>
    new Promise(resolve => {
        const root = createRoot(document.createElement('div'));
        const answer = isConfirmed => () => {
            root.unmount();
            resolve(isConfirmed);
        };
        root.render(
            <SystemDialog {...question} onConfirm={answer(true)} onCancel={answer(false)}>
                <p>{message}</p>
            </SystemDialog>,
        );
    });

export default confirm;
