export { default } from "../../src/features/onboarding/OnboardingLayout.jsx";
