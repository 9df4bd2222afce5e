import { NativeEventEmitter, NativeModules } from 'react-native';

const over = link => ({
    show: text => link.show(text),
    read: () => link.read(),
    confirm: keys => link.confirm(keys),
    onEvent: listener => {
        const subscription = new NativeEventEmitter(link).addListener('watchEvent', listener);
        return () => subscription.remove();
    },
});

const watch = NativeModules.WatchLink ? over(NativeModules.WatchLink) : undefined;

export default watch;
