export const sweepUploads = async () => null;
