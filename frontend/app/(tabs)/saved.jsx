export { default } from "../../src/features/saved/SavedScreen.jsx";
