export { default } from "../../src/features/onboarding/TopicsScreen.jsx";
