const watch = undefined;

export default watch;
