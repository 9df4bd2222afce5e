import { useEffect, useRef } from 'react';
import { createPortal } from 'react-dom';

/** What a phone's own alert or picker is to the app: above everything, and open while mounted. */
const SystemDialog = ({ title, confirmLabel, cancelLabel, destructive, onConfirm, onCancel, children }) => {
    const dialog = useRef(null);

    useEffect(() => {
        dialog.current.showModal();
    }, []);

    const submit = event => {
        event.preventDefault();
        onConfirm(new FormData(event.target));
    };

    return createPortal(
        <dialog ref={dialog} role="alertdialog" aria-label={title} onCancel={onCancel}>
            <form onSubmit={submit}>
                <h2>{title}</h2>
                {children}
                <footer>
                    <button type="button" onClick={onCancel}>
                        {cancelLabel}
                    </button>
                    <button className={destructive ? 'destructive' : undefined}>{confirmLabel}</button>
                </footer>
            </form>
        </dialog>,
        document.body,
    );
};

export default SystemDialog;
