const shareDownload = () => null;

export default shareDownload;
