const save = (blob, fileName) => {
    const href = URL.createObjectURL(blob);
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
    URL.revokeObjectURL(href);
};

const shareDownload = async ({ url, headers, fileName }) => {
    try {
        const response = await fetch(url, { headers });
        if (response.ok) {
            save(await response.blob(), fileName);
        }
        return response.status;
    } catch {
        return 0;
    }
};

// A browser keeps no copy besides the one that she saved.
export default Object.assign(shareDownload, { clear: async () => {} });
