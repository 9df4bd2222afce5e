const ThreadListScreen = () => null;

export default ThreadListScreen;
