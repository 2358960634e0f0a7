export { default } from "../../src/features/library/CategoryScreen.jsx";
