export { default } from "../../src/features/credits/LicencesScreen.jsx";
