import confirm from './confirm';

const shareText = async message => {
    if (await confirm({ title: 'Share', message, confirmLabel: 'Copy', cancelLabel: 'Cancel' })) {
        await navigator.clipboard.writeText(message);
    }
};

export default shareText;
