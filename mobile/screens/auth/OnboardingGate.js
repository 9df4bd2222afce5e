const OnboardingGate = ({ children }) => children;

export default OnboardingGate;
