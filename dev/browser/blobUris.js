// A phone passes files around by address. These give a browser's blobs one, and find the blob again.
const blobs = new Map();

export const uriFor = blob => {
    const uri = URL.createObjectURL(blob);
    blobs.set(uri, blob);
    return uri;
};

export const blobAt = uri => blobs.get(uri);

export const forgetUri = uri => {
    URL.revokeObjectURL(uri);
    blobs.delete(uri);
};
