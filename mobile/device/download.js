import { downloadFile } from '@dr.pogodin/react-native-fs';

/** Gives the reply's status, or rejects when the connection fails. */
const download = options =>
    new Promise((resolve, reject) => {
        // When iOS could resume a broken download, the library's promise never settles.
        const resumable = () => reject(new Error('The download was cut off.'));

        downloadFile({ ...options, cacheable: false, resumable }).promise.then(
            ({ statusCode }) => resolve(statusCode),
            reject,
        );
    });

export default download;
