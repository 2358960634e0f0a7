export { default } from "../src/features/billing/UpgradeScreen.jsx";
