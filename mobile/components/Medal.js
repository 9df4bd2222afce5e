const Medal = () => null;

export default Medal;
