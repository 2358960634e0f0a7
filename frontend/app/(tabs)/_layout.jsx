export { default } from "../../src/features/shell/TabsLayout.jsx";
