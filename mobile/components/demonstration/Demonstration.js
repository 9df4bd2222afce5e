const Demonstration = () => null;

export default Demonstration;
