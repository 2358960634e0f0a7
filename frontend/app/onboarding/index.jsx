export { default } from "../../src/features/onboarding/WelcomeScreen.jsx";
