import confirm from './confirm';

/** A page cannot open the browser's settings, so this says where they are. */
const openSystemSettings = async () => {
    await confirm({
        title: 'Site settings',
        message: 'Use the icon beside the browser’s address to change what Damson may do.',
        confirmLabel: 'Done',
        cancelLabel: 'Cancel',
    });
    // As when a phone comes back from its settings.
    document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
};

export default openSystemSettings;
