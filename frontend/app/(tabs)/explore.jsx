export { default } from "../../src/features/library/ExploreScreen.jsx";
