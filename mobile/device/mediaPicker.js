const mediaPicker = {};

export default mediaPicker;
