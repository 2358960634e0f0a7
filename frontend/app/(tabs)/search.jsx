export { default } from "../../src/features/search/SearchScreen.jsx";
